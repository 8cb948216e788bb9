import { Text } from './Text';

/** @param {{ problem: string | null }} props What stands in the way of the button below it. */
export const FooterProblem = ({ problem }) =>
  problem ? (
    <Text role="alert" preset="small" color="red" align="center">
      {problem}
    </Text>
  ) : null;
