import { inviteFriend, openFeedPhone, type FeedPhone } from '@hearthroll/dev/testing/feed';
import { test } from '../support';
import { LONG, scene, whenBackedUp } from './samples';
import { TOUR_PHONE, tourOf } from './tour';

const SCENES = [12, 13, 14];

const codeOf = ({ feed }: FeedPhone) => feed.state.getState().friends[0].invitation.code;

test('pairing, posting and commenting', async ({ rig, newPhone, onTestFinished }) => {
  const phone = await newPhone(TOUR_PHONE);
  const { stop, stopAtDialog, button, press, choose, openTab, fill, leave } = await tourOf(phone);
  const { device, browser } = rig;
  const friend = await openFeedPhone(device, await device.signUp('friend'), { browser });
  const cousin = await openFeedPhone(device, await device.signUp('cousin'), { browser });
  onTestFinished(friend.close);
  onTestFinished(cousin.close);
  for (const number of SCENES) {
    await phone.roll.add([{ fileName: `IMG_${number}.jpg`, content: await scene(number) }]);
  }
  await phone.signIn();
  await whenBackedUp(phone);

  await openTab('Feed');
  await stop('Feed', 'no friends', 'Pair a friend to start');
  await press('Friends');
  await press('Pair a friend');
  await press('Make a code');
  await stop('FriendInvitation', 'new', 'Send code');
  await leave('FriendInvitation');
  await press('Pair a friend');
  await press('Pair');
  await stop('PairFriend', 'invalid', 'There is no friend code');
  const { id } = await inviteFriend(friend, LONG.person);
  await fill({ 'Friend code': codeOf(friend) });
  await press('Pair');
  await button(LONG.person).waitFor();
  await press('Pair a friend');
  await inviteFriend(cousin, 'Noor');
  await fill({ 'Friend code': codeOf(cousin) });
  await press('Pair');
  await stop('Friends', 'full', 'Noor');
  await choose(LONG.person);
  await stop('Friend', 'paired', 'Save name');
  await press('Remove friend');
  await stopAtDialog('Friend', 'Remove');
  await leave('Friend', 'Friends');
  await stop('Feed', 'empty', 'No posts yet');

  await press('New post');
  await fill({ 'Your message': LONG.text });
  await press('Add photos or videos');
  for (const number of SCENES) await choose(new RegExp(`^IMG_${number}.*Backed up$`));
  await phone.page.getByText('3 selected').waitFor();
  await press('Add');
  await stop('FeedCompose', 'full', 'Friends can save');
  await choose('Share with');
  await stopAtDialog('FeedCompose', 'Share with');
  await press('Post');
  await stop('Feed', 'own post', button('Photo 1 of 3'));

  const post = await friend.until(({ posts }) => posts[0]);
  await friend.feed.setLiked(post, true);
  await friend.feed.comment(post, id, 'What a morning. Take us along next time!');
  await friend.feed.post({ text: `${LONG.text} `.repeat(6), assetIds: [], friendIds: [id] });
  await button('What a morning').waitFor();
  await stop('Feed', 'full', 'Read all');
  await choose('What a morning');
  await press('Choose whom to answer');
  await stopAtDialog('FeedPost', 'Choose whom to answer');
  await fill({ [`Comment to ${LONG.person}`]: 'We will!' });
  await press('Send comment');
  await stop('FeedPost', 'full', button('Delete comment'));
  await press('Delete comment');
  await stopAtDialog('FeedPost', 'Delete this comment');
  await press('Delete post');
  await stopAtDialog('FeedPost', 'Delete this post', 'Delete');
  await stop('FeedPost', 'gone', 'This post is no longer here');
});
