import type { SendRequest } from './request';
import type { Schemas } from './types';

export interface LinksApi {
  listLinks(): Promise<Schemas['LinkList']>;
  removeLink(linkId: string): Promise<void>;
}

export function createLinksApi(sendRequest: SendRequest): LinksApi {
  return {
    listLinks: () => sendRequest({ url: '/links' }),
    removeLink: linkId => sendRequest({ method: 'DELETE', url: `/links/${linkId}` }),
  };
}
