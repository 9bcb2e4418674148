rules_version = '2';

// A client reaches only what a rule here grants, and no feature needs a grant.
// devices/, members/, pairs/ and codes/ are the server's alone: the Admin SDK passes these rules
// by. Roles are token claims, which only the Admin SDK can set.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
