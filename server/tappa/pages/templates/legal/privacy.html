{% extends "legal/policy.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<section class="card tinted">
  <h2>In short</h2>
  <ul>
    <li>Players see your locality, never your home.</li>
    <li>Your number is shown only when you share it.</li>
    <li>There are no adverts, and we don’t sell your data.</li>
    <li>You can download or delete your data in Settings.</li>
  </ul>
</section>
<p>{{ operator_name }} runs Tappa and is responsible for your data.</p>

<h2>What we keep, and why</h2>
<ul>
  <li><strong>Your mobile number,</strong> to sign you in, with the version of the terms you accepted and when.</li>
  <li><strong>Your profile,</strong> so that clubs can find you: name, photo, role, batting and bowling styles, achievements and home location. We strip a photo’s hidden data, such as where it was taken.</li>
  <li><strong>Your cricket,</strong> for fixtures, trust scores and leaderboards: clubs, invites, challenges, availability, attendance, results and ratings.</li>
  <li><strong>Safety records:</strong> blocks, reports and moderators’ decisions.</li>
  <li><strong>Sign-in checks,</strong> to stop guessing and floods of SMS: keyed hashes of the code, the number and your IP address. A keyed hash is a scrambled form that lets us recognise a value without storing it.</li>
</ul>

<h2>Your phone’s location</h2>
<p>With your permission, the app sends your position while you use it, to search nearby. We don’t store or log it, unless you save it as a venue. Without permission, we search around your home locality.</p>

<h2>Who sees what</h2>
<ul>
  <li><strong>Signed-in players</strong> see your profile, clubs, match history and rank. Maps and distances use the centre of your locality. A block hides each of you from the other. Your photo has an unguessable address, and anyone given that address can open it unless your profile is hidden.</li>
  <li><strong>Opposing captains</strong> see your number only if you share it for a match. That ends when you withdraw it, on a cancellation or a block, or {{ policy.phone_sharing_hours }} hours after the match is final.</li>
  <li><strong>Opponents</strong> aren’t shown the rating you give them, but may work it out from their trust score.</li>
  <li><strong>Moderators</strong> see reports and the content reported. The person you report isn’t told who you are.</li>
  <li><strong>Anyone with a shared link</strong> sees a club’s name, locality and record, or the terms and result of a match. These pages show no players.</li>
  <li><strong>Club and venue positions</strong> are exact and visible to other players.</li>
</ul>

<h2>Other companies</h2>
<ul>
  <li><strong>Our SMS provider</strong> receives your number and code to deliver the message.</li>
  <li><strong>Mapbox</strong> draws the maps. When you open one, it receives your IP address, the area shown and basic details of your phone, under <a href="https://www.mapbox.com/legal/privacy">its privacy policy</a>. The app switches off Mapbox’s location telemetry.</li>
  <li><strong>Our hosting provider</strong> stores the database, photos and backups for us.</li>
</ul>
<p>We give data to the authorities only when the law requires it.</p>

<h2>How long we keep it</h2>
<dl class="card">
  <div><dt>Number, profile, memberships, blocks and your reports</dt><dd>Until you delete your account</dd></div>
  <div><dt>Sign-in checks (a code works for {{ policy.code_minutes }} minutes)</dt><dd>Under 2 hours</dd></div>
  <div><dt>Markers that stop a retry from posting twice</dt><dd>{{ policy.idempotency_days }} days</dd></div>
  <div><dt>Notifications</dt><dd>{{ policy.notification_days }} days</dd></div>
  <div><dt>A hash of your sign-in token</dt><dd>{{ policy.session_days }} days, or until you sign out</dd></div>
  <div><dt>Match records and moderators’ decisions</dt><dd>As long as Tappa runs</dd></div>
</dl>
<p>Tappa’s request logs hold the kind of request, its outcome and its timing, and no number, code, token or position. The app saves recent screens and drafts on your phone, and clears them when you sign out. These pages set no cookies.</p>

<h2>When you delete your account</h2>
{% include "deletion/effects.html" %}

<h2>Your choices</h2>
<p>In Settings you can correct your profile, download your data, change permissions and delete your account. You can also <a href="/delete-account">delete it here</a>. Tappa is not for anyone under 18.</p>
<p>For a question or complaint about your data, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
{% endblock %}
