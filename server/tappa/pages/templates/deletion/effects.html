<ul>
  <li><strong>Deleted at once:</strong> your number, name, photo, home location, achievements, sign-ins, club memberships, blocks, notifications, the notes on your challenges and the reports you made.</li>
  <li><strong>Clubs you own</strong> pass to their longest-serving captain. A club with no other captain is archived and its upcoming matches are cancelled.</li>
  <li><strong>Clubs, challenges and match records stay,</strong> as do reports about you and moderators’ decisions. They show you as “Deleted player”.</li>
  <li><strong>A suspension carries on.</strong> Until it ends we keep a keyed hash of your number, with the reason and the end date, so that it applies if you sign up again. For a permanent suspension we keep these unless it is lifted.</li>
  <li><strong>Backups</strong> made before the deletion still hold your data until they are replaced.</li>
</ul>
