declare module 'xcode' {
  interface BuildPhase {
    files: { comment: string }[];
  }

  interface Project {
    pbxResourcesBuildPhaseObj(): BuildPhase;
    pbxSourcesBuildPhaseObj(): BuildPhase;
    getBuildProperty(name: string, configurationName: string): string | undefined;
  }

  export class project {
    constructor(filePath: string);
    parseSync(): Project;
  }
}
