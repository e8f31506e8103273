import {api, type Conversation} from '@core/api/generated';

export const loadChannelApi = api.injectEndpoints({
  endpoints: build => ({
    resolveLoadChannel: build.mutation<Conversation, {loadId: string}>({
      query: ({loadId}) => ({url: `/loads/${encodeURIComponent(loadId)}/channel`, method: 'POST'}),
    }),
  }),
});
