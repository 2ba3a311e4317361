import type {Command} from 'commander';
import {createNotFoundError} from '../../http/apiError';
import {
  deleteReviewReports,
  listReportedReviews,
  markReviewHidden,
} from '../../reviews/moderationQueries';
import type {ActionRunner, AdminContext} from '../action';
import {formatTable} from '../output';

function formatReportedReviews({db}: AdminContext): string[] {
  const rows = listReportedReviews(db).map(review => ({
    Id: review.id,
    Reports: review.reportCount,
    Stars: review.stars,
    Turf: review.turfName,
    Reasons: review.reasons,
    Text: review.text ?? '-',
  }));
  return formatTable(rows, 'No reviews are reported.');
}

async function hideReview(
  {db}: AdminContext,
  reviewId: string,
): Promise<string[]> {
  if (!(await db.write(() => markReviewHidden(db, reviewId)))) {
    throw createNotFoundError('Review', reviewId);
  }
  return [`Review ${reviewId} is hidden.`];
}

async function dismissReports(
  {db}: AdminContext,
  reviewId: string,
): Promise<string[]> {
  if ((await db.write(() => deleteReviewReports(db, reviewId))) === 0) {
    throw new Error(`Review ${reviewId} has no reports`);
  }
  return [`The reports of review ${reviewId} are dismissed.`];
}

export function addReviewsCommands(
  program: Command,
  runAction: ActionRunner,
): void {
  const reviews = program
    .command('reviews')
    .description('moderate reported reviews');
  reviews
    .command('reported')
    .description('list reported reviews, most reported first')
    .action(() => runAction(formatReportedReviews));
  reviews
    .command('hide <review-id>')
    .description("hide a review and remove it from the turf's rating")
    .action((reviewId: string) =>
      runAction(context => hideReview(context, reviewId)),
    );
  reviews
    .command('dismiss <review-id>')
    .description('keep a review and delete its reports')
    .action((reviewId: string) =>
      runAction(context => dismissReports(context, reviewId)),
    );
}
