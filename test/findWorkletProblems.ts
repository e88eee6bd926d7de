import { parseSync, transformSync, traverse, type NodePath, types } from '@babel/core';

const UI_THREAD_LIBRARIES = ['react-native-reanimated', 'react-native-worklets'];
const RELEASE_CALLER = {
  name: 'metro',
  bundler: 'metro',
  platform: 'ios',
  engine: 'hermes',
  supportsReactCompiler: true,
  isDev: false,
};

export interface SourceFile {
  path: string;
  text: string;
}

function parseSource({ path, text }: SourceFile): types.Node {
  const parserOpts = { plugins: ['typescript' as const, 'jsx' as const] };
  return parseSync(text, { filename: path, configFile: false, parserOpts })!;
}

function hasWorkletDirective({ node }: NodePath<types.Function>): boolean {
  const directives = types.isBlockStatement(node.body) ? node.body.directives : [];
  return directives.some(({ value }) => value.value === 'worklet');
}

/** Returns the names that `file` declares as worklets or imports from `UI_THREAD_LIBRARIES`. */
function findWorkletNames(file: SourceFile): string[] {
  const names: string[] = [];
  traverse(parseSource(file), {
    ImportDeclaration({ node }) {
      if (!UI_THREAD_LIBRARIES.includes(node.source.value)) return;
      names.push(...node.specifiers.map(({ local }) => local.name));
    },
    Function(path) {
      if (!hasWorkletDirective(path)) return;
      const declaration = path.isFunctionDeclaration() ? path : path.parentPath;
      names.push(...Object.keys(declaration.getOuterBindingIdentifiers()));
    },
  });
  return names;
}

/** A worklet copies its closure where it is defined, so a later declaration is still undefined. */
function findEarlyCaptures(file: SourceFile): string[] {
  const problems: string[] = [];
  traverse(parseSource(file), {
    ReferencedIdentifier(path) {
      const worklet = path.findParent(
        (parent) => parent.isFunction() && hasWorkletDirective(parent),
      );
      const declaration = path.scope.getBinding(path.node.name)?.identifier;
      if (worklet && declaration && declaration.start! > worklet.node.end!) {
        problems.push(`captures ${path.node.name} before its declaration`);
      }
    },
  });
  return problems;
}

/** Returns the code that a release build sends to the UI thread, one string per worklet. */
function compileWorklets({ path, text }: SourceFile): string[] {
  const options = { filename: path, caller: RELEASE_CALLER, ast: true, code: false };
  const codes: string[] = [];
  traverse(transformSync(text, options)!.ast!, {
    ObjectProperty({ node: { key, value } }) {
      const isCode = types.isIdentifier(key, { name: 'code' }) && types.isStringLiteral(value);
      if (isCode && value.value.startsWith('(function')) codes.push(value.value);
    },
  });
  return codes;
}

function findCodeProblems(code: string, workletNames: ReadonlySet<string>): string[] {
  const problems: string[] = [];
  traverse(parseSource({ path: 'worklet.js', text: code }), {
    ReferencedIdentifier(path) {
      const { name } = path.node;
      const binding = path.scope.getBinding(name);
      const isCaptured = String(binding?.path).endsWith('this.__closure');
      // React Compiler moves a callback that captures nothing into a plain `_temp` function.
      const isCalled = path.key === 'callee' || name.startsWith('_temp');
      if (isCaptured && isCalled && !workletNames.has(name)) {
        problems.push(`calls ${name}, which is not a worklet`);
      }
    },
  });
  return problems;
}

/** Finds what would throw on the UI thread. Jest and Chromium run worklets as plain functions. */
export function findWorkletProblems(files: readonly SourceFile[]): string[] {
  const workletNames = new Set(files.flatMap(findWorkletNames));
  return files.flatMap((file) =>
    [
      ...findEarlyCaptures(file),
      ...compileWorklets(file).flatMap((code) => findCodeProblems(code, workletNames)),
    ].map((problem) => `${file.path}: ${problem}`),
  );
}
