// Steps through the UI that several tests share.
import { getLastSms } from '../../dev/preview/devApi.mjs';
import { generatePhone } from './api.mjs';
import { API_ORIGIN } from './origins.mjs';

async function selectSearchResult(app, fieldLabel, placeName) {
  await app.tapButton(fieldLabel);
  await app.getByRole('searchbox').fill(placeName);
  await app.tapButton(new RegExp(`^${placeName} Pune`));
}

export async function signUp(app, displayName) {
  const phone = generatePhone();
  await app.fillField('Mobile number', phone);
  await app.tapButton('Send code');
  await app.getText('Enter the code').waitFor();
  const { code } = await getLastSms(API_ORIGIN, phone);
  await app.fillField('6-digit code', code);

  await app.fillField('Name', displayName);
  await app.selectRadio('All-rounder');
  await selectSearchResult(app, 'Home locality', 'Kothrud');
  await app.tapButton('Save and continue');
}

export async function chooseCreateAction(app, name) {
  await app.tapButton('Create');
  await app.tapDialogButton(name);
}

/** The club gets the user's home locality, with which the form starts. */
export async function submitNewClub(app, name) {
  await chooseCreateAction(app, /^Create a club/);
  await app.fillField('Club name', name);
  await app.tapButton('Create club');
}

/** Fills in the open Post challenge form, with a venue in Kothrud. */
export async function submitChallengeForm(app, { overs, entryFee }) {
  await app.fillField('Overs', overs);
  await selectSearchResult(app, 'Venue', 'Kothrud');
  await app.fillField('Venue name', 'MIT College Ground');
  await app.tapButton('Use this venue');
  await app.fillField('Entry fee', entryFee);
  await app.tapButton('Post challenge');
}

export async function counterWithOvers(app, overs) {
  await app.tapButton('Counter');
  await app.selectRadio(overs);
  await app.tapButton('Send counter');
  await app.getButton('Withdraw offer').waitFor();
}

export async function acceptChallenge(app) {
  await app.tapButton('Accept');
  await app.tapButton('Accept challenge');
  await app.getText('Match on!').waitFor();
}

export async function openDiscover(app, segment) {
  await app.selectTab('Discover');
  await app.getByRole('heading', 'Discover').waitFor();
  await app.selectTab(segment);
}

export async function selectRadius(app, radiusKm) {
  await app.tapButton(/^\d+ km$/);
  await app.selectRadio(new RegExp(`^${radiusKm} km`));
}
