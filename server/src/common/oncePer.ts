/** Works a value out once for each object, and keeps it for as long as that object lives. */
export function oncePer<Owner extends object, Value extends object>(make: (owner: Owner) => Value) {
  const values = new WeakMap<Owner, Value>();
  return (owner: Owner): Value => {
    const value = values.get(owner) ?? make(owner);
    values.set(owner, value);
    return value;
  };
}
