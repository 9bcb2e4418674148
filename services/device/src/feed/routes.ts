import {
  friendChangeSchema,
  friendListSchema,
  friendRemovalSchema,
  idSchema,
  newFriendSchema,
  pairingStartSchema,
  pairSideSchema,
  postAudienceSchema,
  postGrantsSchema,
  postPicturesSchema,
  receivedPostSchema,
  receivedPostsSchema,
} from '@hearthroll/contracts';
import { z } from 'zod';
import { type Api, NO_CONTENT, noContent } from '../http/api';
import type { FriendService } from './friends';
import type { PostService } from './posts';
import type { ReceivedService } from './received';

const params = z.object({ id: idSchema });
const response = NO_CONTENT;

export function friendRoutes(api: Api, friends: FriendService): void {
  api.get(
    '/friends',
    {
      schema: {
        summary: "The caller's friends and invitations, with each pair's key",
        response: { 200: friendListSchema },
      },
    },
    ({ caller }) => friends.list(caller),
  );

  api.post(
    '/friends',
    {
      schema: {
        summary: 'Begin to invite a friend, or to accept their code',
        body: newFriendSchema,
        response: { 200: pairingStartSchema },
      },
    },
    ({ caller, body }) => friends.begin(caller, body),
  );

  api.patch(
    '/friends/:id',
    {
      schema: {
        summary: "Rename a friend, or note an invitation's code",
        params,
        body: friendChangeSchema,
        response,
      },
    },
    ({ caller, params: { id }, body }, reply) => noContent(reply, friends.change(caller, id, body)),
  );

  api.put(
    '/friends/:id/side',
    {
      schema: {
        summary: "Take the friend's side of the pair: their key, and later their route",
        params,
        body: pairSideSchema,
        response,
      },
    },
    ({ caller, params: { id }, body }, reply) => noContent(reply, friends.meet(caller, id, body)),
  );

  api.post(
    '/friends/:id/remove',
    {
      schema: {
        summary: 'End a pair or an invitation, with all that it shares',
        params,
        body: friendRemovalSchema,
        response,
      },
    },
    ({ caller, params: { id }, body }, reply) =>
      noContent(reply, friends.remove(caller, id, body?.hasEnded)),
  );

  api.delete(
    '/friends/:id',
    { schema: { summary: 'Take a removed friend off the list', params, response } },
    (request, reply) => noContent(reply, friends.forget(request.caller, request.params.id)),
  );
}

export function postRoutes(api: Api, posts: PostService, received: ReceivedService): void {
  const pictures = { 200: postPicturesSchema };

  api.put(
    '/posts/:id',
    {
      schema: {
        summary: "Grant a post's assets to each of its friends",
        params,
        body: postAudienceSchema,
        response: { 200: postGrantsSchema },
      },
    },
    ({ caller, params: { id }, body }) => posts.grant(caller, id, body),
  );

  api.delete(
    '/posts/:id',
    { schema: { summary: "End a post's grants", params, response } },
    (request, reply) => noContent(reply, posts.revoke(request.caller, request.params.id)),
  );

  api.get(
    '/posts/:id/pictures',
    { schema: { summary: "The assets of the caller's own post", params, response: pictures } },
    (request) => posts.pictures(request.caller, request.params.id),
  );

  api.put(
    '/friends/:id/posts',
    {
      schema: {
        summary: "Keep the pictures of these of a friend's posts, and clear the others",
        params,
        body: receivedPostsSchema,
        response,
      },
    },
    ({ caller, params: { id }, body }, reply) =>
      noContent(reply, received.follow(caller, id, body)),
  );

  api.post(
    '/friends/:id/pictures',
    {
      schema: {
        summary: "The assets of a friend's post, which the asset routes then serve",
        params,
        body: receivedPostSchema,
        response: pictures,
      },
    },
    ({ caller, params: { id }, body }) => received.pictures(caller, id, body),
  );
}
