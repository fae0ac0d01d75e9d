{% extends "legal/policy.html" %}
{% block title %}Terms and community rules{% endblock %}
{% block content %}
<section class="card tinted">
  <h2>In short</h2>
  <ul>
    <li>You must be 18 or over.</li>
    <li>Be yourself, turn up and report honest results.</li>
    <li>No betting, abuse or spam.</li>
    <li>Tappa never handles money.</li>
  </ul>
</section>
<p>These terms are between you and {{ operator_name }}, which runs Tappa. You accept them when you sign in.</p>

<h2>Your account</h2>
<p>You must be 18 or over and use your own Indian mobile number. Never give anyone your sign-in code. You can <a href="/delete-account">delete your account</a> at any time.</p>

<h2 id="community-rules">Community rules</h2>
<ul>
  <li><strong>No abuse.</strong> No threats, harassment, sexual or violent content, or hate based on religion, caste, region, gender or anything else.</li>
  <li><strong>No betting or spam.</strong> No wagers, tips, match fixing, adverts or scams.</li>
  <li><strong>Nothing fake.</strong> Don’t pose as another player or club, or invent matches, results or ratings.</li>
  <li><strong>Respect privacy.</strong> Don’t post anyone’s number, address or photo without their permission.</li>
  <li><strong>Nothing unlawful,</strong> and nothing you don’t have the right to post.</li>
</ul>

<h2 id="child-safety">Child safety</h2>
<p>Tappa is for adults. We forbid child sexual abuse and exploitation in any form, including sexual images of children, grooming, and using Tappa to contact or locate a child. We remove such content, suspend the account permanently and report it to the authorities.</p>
<p>If you see it, or think an account belongs to a child, report it in the app and write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. If a child is in danger, call <a href="tel:112">112</a> or the Child Helpline on <a href="tel:1098">1098</a>.</p>

<h2>Matches and entry fees</h2>
<p>Clubs arrange their own matches, grounds and safety, and you play at your own risk. We don’t check anyone’s identity, so meet at public grounds and go with your team. Tappa only records the entry fee. Clubs settle it between themselves, and it must not be a stake on the result.</p>

<h2>Trust scores</h2>
<p>A club’s trust score is worked out from its matches, no-shows, results and opponents’ ratings. Cancelling 24 hours or less before the start counts as a no-show. The score is a guide, not a guarantee.</p>

<h2>What you post</h2>
<p>It stays yours. You let us store it and show it as the <a href="/privacy">privacy policy</a> describes.</p>

<h2>Reports and moderation</h2>
<p>You can report any player, club or challenge, and block any player. Anything reported by {{ policy.auto_hide_report_count }} different people is hidden until a moderator reviews it. Moderators can hide content, suspend an account for 7 days or permanently, and decide disputed results. While suspended you can read but not post. To appeal, <a href="/contact">contact us</a>.</p>

<h2>Our responsibility</h2>
<p>Tappa is provided as it is and may sometimes be unavailable. As far as the law allows, we aren’t liable for what other users do, for injury or loss at a match, or for money owed between clubs. The laws of India govern these terms.</p>

<h2>Changes</h2>
<p>We publish any change here with a new date. We record the version you accepted when you last signed in.</p>
{% endblock %}
