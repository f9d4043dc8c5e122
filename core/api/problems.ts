/** The catalogue of errors: each code with its HTTP status. Its text is `problems.<code>`. */
export const PROBLEMS = {
  invalid: 400,
  details_needed: 400,
  whatsapp_needed: 400,
  card_incomplete: 400,
  sign_in_needed: 401,
  wrong_credentials: 401,
  wrong_code: 401,
  forbidden: 403,
  suspended: 403,
  photo_not_yours: 403,
  out_of_reach: 403,
  not_found: 404,
  conflict: 409,
  identifier_taken: 409,
  too_many: 409,
  hidden_by_moderator: 409,
  listing_closed: 409,
  no_number: 409,
  own_ride: 409,
  not_an_offer: 409,
  ride_full: 409,
  ride_closed: 409,
  seats_taken: 409,
  own_content: 409,
  too_large: 413,
  photo_too_large: 413,
  unsupported_type: 415,
  not_a_photo: 415,
  too_far: 422,
  address_not_found: 422,
  too_often: 429,
  report_too_soon: 429,
  internal: 500,
  unavailable: 503,
  code_not_sent: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEMS;

/** The body of every error answer, in the language that the request asked for. */
export interface ProblemBody {
  error: { code: ProblemCode; message: string; fields?: Record<string, string> };
}
