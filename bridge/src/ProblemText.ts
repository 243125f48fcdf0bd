/** A problem in the user's words: what is wrong, and what to do next. */
export interface ProblemText {
  title: string;
  advice: string;
}
