import { screen } from '@testing-library/react-native';

import {
  createErrorResponse,
  createPage,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import {
  createDispute,
  createReport,
  createReview,
} from '../../../dev/testing/moderationFactories';
import { ModerationQueueScreen } from './ModerationQueueScreen';

const findRadio = name => screen.findByRole('radio', { name });

function renderQueue({ reviews = [], disputes = [] }) {
  return renderScreen(ModerationQueueScreen, {
    api: {
      'GET /moderation/counts': { reviewCount: reviews.length, disputeCount: disputes.length },
      'GET /moderation/reviews': createPage(reviews),
      'GET /moderation/disputes': createPage(disputes),
    },
  });
}

describe('reports', () => {
  const review = createReview();

  it('shows the reported content with its reason', async () => {
    await renderQueue({ reviews: [createReview({ isAutoHidden: true })] });

    expect(await screen.findByText(/Sure-win tips every match/)).toBeOnTheScreen();
    expect(screen.getByText('Spam · 1 report')).toBeOnTheScreen();
    expect(screen.getByText('Auto-hidden')).toBeOnTheScreen();
  });

  it('lists the text of the other reports', async () => {
    const reports = [createReport(), createReport({ text: 'Asked me for money' })];
    const { user } = await renderQueue({ reviews: [createReview({ reports })] });

    await pressButtons(user, '1 more');

    expect(await screen.findByText('“Asked me for money”')).toBeOnTheScreen();
  });

  it.each([
    ['Dismiss', 'Dismiss reports', 'dismiss', 'Reports dismissed'],
    ['Hide', 'Hide it', 'hide', 'Hidden from other players'],
  ])('sends "%s" after confirmation', async (label, confirmLabel, path, expectedMessage) => {
    mockRoute(`POST /moderation/reviews/${review.id}/${path}`, null);
    const { user } = await renderQueue({ reviews: [review] });
    await pressButtons(user, label);

    await pressButtons(user, confirmLabel);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('suspends for 7 days and hides the content by default', async () => {
    const requests = mockRoute(`POST /moderation/reviews/${review.id}/suspend`, null);
    const { user } = await renderQueue({ reviews: [review] });
    await pressButtons(user, 'Suspend');

    await pressButtons(user, 'Suspend for 7 days');

    expect(await screen.findByText('Vicky R is suspended')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ isPermanent: false, hideContent: true });
  });

  it('suspends permanently without hiding the content', async () => {
    const requests = mockRoute(`POST /moderation/reviews/${review.id}/suspend`, null);
    const { user } = await renderQueue({ reviews: [review] });
    await pressButtons(user, 'Suspend');
    await user.press(await findRadio('Permanently'));
    await user.press(screen.getByRole('switch', { name: 'Hide the challenge too' }));

    await pressButtons(user, 'Suspend permanently');

    expect(await screen.findByText('Vicky R is suspended')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ isPermanent: true, hideContent: false });
  });

  it('says that another moderator ruled first', async () => {
    mockRoute(
      'POST /moderation/reviews/:targetId/hide',
      createErrorResponse(409, 'already_reviewed'),
    );
    const { user } = await renderQueue({ reviews: [review] });
    await pressButtons(user, 'Hide');

    await pressButtons(user, 'Hide it');

    expect(await screen.findByText(/Another moderator has already/)).toBeOnTheScreen();
  });

  it('offers no ruling on a report about the club of the moderator', async () => {
    await renderQueue({ reviews: [createReview({ allowedActions: [] })] });

    expect(await screen.findByText(/another moderator must decide/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Dismiss|Hide|Suspend/ })).not.toBeOnTheScreen();
  });
});

describe('disputes', () => {
  const dispute = createDispute();
  const { homeClub, awayClub } = dispute.match;

  async function renderDispute(overrides) {
    const result = await renderQueue({ disputes: [{ ...dispute, ...overrides }] });
    await result.user.press(await screen.findByRole('tab', { name: 'Disputes · 1' }));
    return result;
  }

  it('shows both submissions and marks the difference', async () => {
    await renderDispute();

    expect(await screen.findByLabelText(/151\/9 · 165\/9 · Different/)).toBeOnTheScreen();
  });

  it.each([
    ['Adopt a result', 'Adopt this result', 'adopt-result', 'Result adopted'],
    ['Record no-show', 'Record it', 'record-no-show', 'No-show recorded'],
  ])('sends "%s" for the chosen club', async (label, confirmLabel, path, expectedMessage) => {
    const requests = mockRoute(`POST /moderation/disputes/${dispute.id}/${path}`, null);
    const { user } = await renderDispute();
    await pressButtons(user, label);
    await user.press(await findRadio(awayClub.name));

    await pressButtons(user, confirmLabel);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ clubId: awayClub.id });
  });

  describe('with one submission', () => {
    const overrides = { reason: 'result_unconfirmed', submissions: [dispute.submissions[0]] };

    it('names the club that has not answered', async () => {
      await renderDispute(overrides);

      expect(await screen.findByText(/^Kothrud Kings haven’t confirmed/)).toBeOnTheScreen();
    });

    it('asks to adopt it without a choice of clubs', async () => {
      const { user } = await renderDispute(overrides);

      await pressButtons(user, 'Adopt a result');

      expect(await screen.findByText('Adopt the result from Riverside XI?')).toBeOnTheScreen();
    });
  });

  it('names the match before abandoning it', async () => {
    const { user } = await renderDispute();

    await pressButtons(user, 'Abandon');

    expect(await screen.findByText(/^Riverside XI vs Kothrud Kings ends/)).toBeOnTheScreen();
  });

  it('abandons the match after confirmation', async () => {
    mockRoute(`POST /moderation/disputes/${dispute.id}/abandon`, null);
    const { user } = await renderDispute();
    await pressButtons(user, 'Abandon');

    await pressButtons(user, 'Abandon match');

    expect(await screen.findByText('Match abandoned')).toBeOnTheScreen();
  });

  it('describes a denied no-show claim and offers no result to adopt', async () => {
    const noShowClaim = { clubId: homeClub.id, isDenied: true };

    await renderDispute({ reason: 'no_show_claimed', submissions: [], noShowClaim });

    expect(await screen.findByText(/Kothrud Kings deny it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Adopt a result' })).not.toBeOnTheScreen();
  });
});
