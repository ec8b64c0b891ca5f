export function buildPost(overrides = {}) {
  return {
    id: 'post-1',
    authorId: 'user-2',
    authorName: 'Jordan Okafor',
    authorPhotoPath: null,
    isByFormerLeader: false,
    itemId: null,
    isPinned: false,
    editedAt: null,
    text: 'Great week!',
    audioPath: null,
    audioSec: null,
    waveform: null,
    createdAt: '2027-01-04T12:00:00Z',
    ...overrides,
  };
}

export function buildVoicePost(id = 'post-1') {
  return buildPost({id, text: null, audioPath: `/files/${id}`, audioSec: 20, waveform: [0.2, 1]});
}

export function buildPostPage(posts = [buildPost()], nextCursor = null, overrides = {}) {
  const seenUntil = '2099-01-01T00:00:00Z';
  return {posts, nextCursor, pinnedPost: null, seenUntil, viewerCounts: {}, ...overrides};
}
