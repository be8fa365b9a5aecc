const ONE_LINE = { whiteSpace: 'nowrap' };

// The page keeps its ordinary spaces, for finding and copying.
export const unbroken = (text, pattern) =>
  text.split(pattern).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={ONE_LINE}>
        {part}
      </span>
    ),
  );
