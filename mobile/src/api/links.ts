import { hasErrorCode } from './apiError';
import type { SendRequest } from './request';
import type { Schemas } from './types';

export interface LinksApi {
  listLinks(): Promise<Schemas['LinkList']>;
  /** Also resolves for a link that was deleted with the other user's account. */
  removeLink(linkId: string): Promise<void>;
}

export function createLinksApi(sendRequest: SendRequest): LinksApi {
  return {
    listLinks: () => sendRequest({ url: '/links' }),
    async removeLink(linkId) {
      try {
        await sendRequest({ method: 'DELETE', url: `/links/${linkId}` });
      } catch (error) {
        if (!hasErrorCode(error, 'link_not_found')) {
          throw error;
        }
      }
    },
  };
}
