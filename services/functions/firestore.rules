rules_version = '2';

// A client reaches only what a rule here grants. devices/, members/, codes/, pairs/ and
// friendLists/ are written by the server alone: the Admin SDK passes these rules by. Roles are
// token claims, which only the Admin SDK can set.
service cloud.firestore {
  match /databases/{database}/documents {
    // One document answers for all of a person's pairs. A batch may look up only 20, and a post
    // is one batch however many friends it goes to.
    function isPaired(pairId) {
      return request.auth != null
        && pairId in get(/databases/$(database)/documents/friendLists/$(request.auth.uid)).data.pairs;
    }

    function isAuthor() {
      return resource.data.authorId == request.auth.uid;
    }

    function hasBox(maxChars) {
      return request.resource.data.box is string && request.resource.data.box.size() <= maxChars;
    }

    // In the caller's name, at the server's time, and with no other field.
    function isHonest(moreFields) {
      let data = request.resource.data;
      return data.keys().hasOnly(['authorId', 'createdAt', 'box'].concat(moreFields))
        && data.authorId == request.auth.uid
        && data.createdAt == request.time;
    }

    function changesOnlyBox() {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(['box']);
    }

    function isId(id) {
      return id.matches('[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}');
    }

    match /pairs/{pairId} {
      allow read: if request.auth != null && request.auth.uid in resource.data.members;
    }

    match /feeds/{pairId}/posts/{postId} {
      // A comment or like repeats its path in two fields, so that one query finds those of a post
      // in every pair that it went to.
      function isUnderPost() {
        return isHonest(['pairId', 'postId'])
          && request.resource.data.pairId == pairId
          && request.resource.data.postId == postId
          && existsAfter(/databases/$(database)/documents/feeds/$(pairId)/posts/$(postId));
      }

      allow read: if isPaired(pairId);
      allow create: if isPaired(pairId) && isId(postId) && isHonest([]) && hasBox(18000);
      allow update: if isPaired(pairId) && isAuthor() && changesOnlyBox() && hasBox(18000);
      allow delete: if isPaired(pairId) && isAuthor();

      match /comments/{commentId} {
        allow read: if isPaired(pairId);
        allow create: if isPaired(pairId) && isId(commentId) && isUnderPost() && hasBox(4200);
        allow update: if isPaired(pairId) && isAuthor() && changesOnlyBox() && hasBox(4200);
        allow delete: if isPaired(pairId) && (resource == null || isAuthor());
      }

      match /likes/{authorId} {
        allow read: if isPaired(pairId);
        allow create, update: if isPaired(pairId) && authorId == request.auth.uid
          && isUnderPost() && hasBox(200);
        allow delete: if isPaired(pairId) && authorId == request.auth.uid;
      }
    }

    match /{path=**}/comments/{commentId} {
      allow list: if isPaired(resource.data.pairId);
    }

    match /{path=**}/likes/{authorId} {
      allow list: if isPaired(resource.data.pairId);
    }
  }
}
