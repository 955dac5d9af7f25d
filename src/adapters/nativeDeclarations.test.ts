import fs from 'node:fs';
import ts from 'typescript';

const MODULE_NAMES = fs.readdirSync('modules');

function readSwiftSource(moduleName) {
  const directory = `modules/${moduleName}/ios`;
  return fs
    .readdirSync(directory)
    .filter((name) => name.endsWith('.swift'))
    .map((name) => fs.readFileSync(`${directory}/${name}`, 'utf8'))
    .join('\n');
}

const listCaptures = (source, pattern) => [...source.matchAll(pattern)].map(([, match]) => match);

/** Describes each member as, for example, `AsyncFunction getOwnership(productId)`. */
function describeSwiftModule(source) {
  const functions = [...source.matchAll(/\b((?:Async)?Function)\("(\w+)"\) \{ \((.*?)\)/g)].map(
    ([, kind, name, parameters]) =>
      `${kind} ${name}(${listCaptures(parameters, /(\w+): (?!Promise)/g).join(', ')})`,
  );
  return [
    ...functions,
    ...listCaptures(source, /\bName\("(\w+)"\)/g).map((name) => `Name ${name}`),
    ...listCaptures(source, /\bEvents\("(\w+)"\)/g).map((name) => `Event ${name}`),
    ...listCaptures(source, /\bProp\("(\w+)"\)/g).map((name) => `Prop ${name}`),
  ].sort();
}

function describeTypeScriptMember(member) {
  const name = member.name.getText();
  if (ts.isPropertySignature(member)) {
    return `${ts.isFunctionTypeNode(member.type) ? 'Event' : 'Prop'} ${name}`;
  }
  if (name === 'addListener') {
    return `Event ${member.parameters[0].type.literal.text}`;
  }
  const kind = member.type.getText().startsWith('Promise<') ? 'AsyncFunction' : 'Function';
  return `${kind} ${name}(${member.parameters.map((parameter) => parameter.name.text).join(', ')})`;
}

function describeTypeScriptModule(moduleName) {
  const source = fs.readFileSync(`modules/${moduleName}/index.ts`, 'utf8');
  const members = ts
    .createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isInterfaceDeclaration)
    .filter(({ name }) => /(Module|ViewProps)$/.test(name.text))
    .flatMap((declaration) => [...declaration.members]);
  return [
    ...members.map(describeTypeScriptMember),
    ...listCaptures(source, /requireNative\w+\('(\w+)'\)/g).map((name) => `Name ${name}`),
  ].sort();
}

describe.each(MODULE_NAMES)('modules/%s', (moduleName) => {
  const swiftSource = readSwiftSource(moduleName);

  test('TypeScript declares the functions, parameters, events and props that Swift defines', () => {
    expect(describeTypeScriptModule(moduleName)).toEqual(describeSwiftModule(swiftSource));
  });

  test('Swift sends exactly the events that it defines', () => {
    expect(
      listCaptures(swiftSource, /(?:sendEvent\("|let )(on\w+)(?:"| = EventDispatcher)/g),
    ).toEqual(listCaptures(swiftSource, /\bEvents\("(\w+)"\)/g));
  });

  test('the configuration registers every module and subscriber class', () => {
    const { apple } = JSON.parse(
      fs.readFileSync(`modules/${moduleName}/expo-module.config.json`, 'utf8'),
    );

    expect([...apple.modules, ...(apple.appDelegateSubscribers ?? [])]).toEqual(
      listCaptures(swiftSource, /public final class (\w+): (?:Module|ExpoAppDelegateSubscriber)/g),
    );
  });
});
