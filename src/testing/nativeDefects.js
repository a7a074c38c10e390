const TEXT_TYPES = ["Text", "TextInput", "RNSVGText", "RNSVGTSpan"];
const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "switch", "tab"];

function isControl({ type, props }) {
  const role = props.role ?? props.accessibilityRole;
  return type === "TextInput" || CONTROL_ROLES.includes(role);
}

function describeNode({ type, props }) {
  return props.testID ? `${type} testID=${props.testID}` : type;
}

/**
 * Lists what a browser and the test renderer accept but a phone does not. `node` is an element of
 * `screen.toJSON()`, and `accessibleAncestor` the nearest one that a screen reader reads as a whole.
 */
export function findNativeDefects(node, accessibleAncestor = null) {
  const defects = [];
  if (accessibleAncestor && isControl(node)) {
    defects.push(
      `VoiceOver cannot reach ${describeNode(node)} inside ${describeNode(accessibleAncestor)}`,
    );
  }

  const isText = TEXT_TYPES.includes(node.type);
  const isGroup = node.props.accessible && !isText;
  for (const child of node.children ?? []) {
    if (typeof child !== "string") {
      defects.push(
        ...findNativeDefects(child, isGroup ? node : accessibleAncestor),
      );
    } else if (!isText) {
      defects.push(`"${child}" is outside Text, in ${describeNode(node)}`);
    }
  }
  return defects;
}
