/** A rule said no. Its message is written for the owner and is shown as it is. */
export class Refusal extends Error {}
