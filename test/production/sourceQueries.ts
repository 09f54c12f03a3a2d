// Reads the Firestore queries of the client and the backend from their source.
import { groupBy } from "@hourtide/domain";
import path from "node:path";
import ts from "typescript";
import { resolveFromRoot, ROOT_DIRECTORY } from "../../scripts/paths";

const SOURCE_DIRECTORIES = ["backend/src", "packages/client/src"];
const COLLECTION_FUNCTIONS = ["collection", "collectionGroup", "getCollection"];
const CONSTRAINT_FUNCTIONS = ["where", "orderBy"];

export interface SourceQuery {
  location: string;
  collectionGroup: string;
  queryScope: "COLLECTION" | "COLLECTION_GROUP";
  /** `operator` is that of a `where`, or the direction of an `orderBy`. */
  constraints: { fieldPath: string; operator: string }[];
}

export function listSourcePaths() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    ts.sys.readDirectory(resolveFromRoot(directory), [".ts"], ["**/*.test.ts"]),
  );
}

export function listCollectionNamesInSource() {
  const source = listSourcePaths()
    .map((sourcePath) => ts.sys.readFile(sourcePath))
    .join("\n");
  return [...source.matchAll(/\.collection(?:Group)?\("(\w+)"\)/g)].map(([, name]) => name);
}

function getLocation(node: ts.Node) {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative(ROOT_DIRECTORY, file.fileName)}:${line + 1}`;
}

function createUnreadableError(node: ts.Node) {
  return new Error(
    `Cannot read the query at ${getLocation(node)}. Write it as one expression with literal names.`,
  );
}

function isMethodCall(node: ts.Node) {
  return ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression);
}

function isCallOf(node: ts.Node, functionNames: string[]) {
  if (!ts.isCallExpression(node)) return false;
  const callee = isMethodCall(node) ? node.expression.name : node.expression;
  return functionNames.includes(callee.getText());
}

function listDescendants(node: ts.Node): ts.Node[] {
  return node.getChildren().flatMap((child) => [child, ...listDescendants(child)]);
}

/** Returns the node from which a constraint's query starts, for either SDK's syntax. */
function getQueryRoot(constraint: ts.CallExpression): ts.Node {
  if (!isMethodCall(constraint)) {
    if (!isCallOf(constraint.parent, ["query"])) throw createUnreadableError(constraint);
    return constraint.parent.arguments[0];
  }
  let root = constraint;
  while (isMethodCall(root) && !isCallOf(root, COLLECTION_FUNCTIONS))
    root = root.expression.expression;
  return root;
}

/** Reads `collection(…, name)` and the backend's `reader.list(name, (query) => …)`. */
function getCollectionArgument(root: ts.Node, checker: ts.TypeChecker): ts.Node {
  if (isCallOf(root, COLLECTION_FUNCTIONS)) return root.arguments.at(-1);
  const declaration = checker.getSymbolAtLocation(root)?.valueDeclaration;
  const call = declaration && ts.isParameter(declaration) ? declaration.parent.parent : undefined;
  if (!call || !ts.isCallExpression(call)) throw createUnreadableError(root);
  return call.arguments[0];
}

/** Returns each string that the node's type allows. */
function listLiteralValues(node: ts.Node, checker: ts.TypeChecker): string[] {
  const type = checker.getTypeAtLocation(node);
  const concreteType = checker.getBaseConstraintOfType(type) ?? type;
  const members = concreteType.isUnion() ? concreteType.types : [concreteType];
  if (!members.every((member) => member.isStringLiteral())) throw createUnreadableError(node);
  return members.map((member) => member.value);
}

function readConstraint(call: ts.CallExpression) {
  const [field, operator] = call.arguments;
  if (!call.arguments.slice(0, 2).every(ts.isStringLiteral)) throw createUnreadableError(call);
  return { fieldPath: field.text, operator: operator?.text ?? "asc" };
}

/** @throws Error for a `where` or `orderBy` whose query it cannot read in full. */
export function readSourceQueries(sourcePaths: string[]): SourceQuery[] {
  const options = { strict: true, module: ts.ModuleKind.Preserve, types: [] };
  const program = ts.createProgram(sourcePaths, options);
  const checker = program.getTypeChecker();
  const constraints = sourcePaths
    .flatMap((sourcePath) => listDescendants(program.getSourceFile(sourcePath)))
    .filter((node) => isCallOf(node, CONSTRAINT_FUNCTIONS))
    .sort((first, second) => first.end - second.end);

  return [...groupBy(constraints, getQueryRoot)].flatMap(([root, calls]) =>
    listLiteralValues(getCollectionArgument(root, checker), checker).map((collectionGroup) => ({
      location: getLocation(root),
      collectionGroup,
      queryScope: isCallOf(root, ["collectionGroup"]) ? "COLLECTION_GROUP" : "COLLECTION",
      constraints: calls.map(readConstraint),
    })),
  );
}
