/** Three trips, six days abroad, and errors in rows 8 and 10. */
export const MESSY_CSV = [
  '\uFEFFTravel log 2025;;;;;;;',
  ';;;;;;;',
  'Comments;FROM;To;City;State;Country;Income;Hotel',
  'Site visit;03.03.2025;17.03.2025;Albany;N.Y.;USA;5.755,00;Hilton',
  ';;;;;;;',
  '"Audit; day two";16.03.2025;20 Mar 2025;Manhattan; new york ;;;',
  ';2025-04-20;2025-09-27;Naples;fl;United States;;',
  ';01.10.2025;02.10.2025;;Nwe York;;;',
  ';01.02.2025;06.02.2025;Tijuana;Baja California;Mexico;;',
  ';30.02.2025;02.03.2025;Austin;Texas;;;',
].join('\r\n');
