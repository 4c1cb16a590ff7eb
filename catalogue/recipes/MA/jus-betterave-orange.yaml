title: {fr: Jus de betterave à l’orange, en: Beetroot and orange juice}
aliases: [assir barba, عصير الباربا]
summary:
  fr: Un jus pourpre et doux, très présent sur les tables de rupture du jeûne.
  en: A sweet purple juice, often on the table when the fast is broken.
type: drink
servings: 4
minutes: 45
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: glass, plating: pool, sauce: smooth crimson, toppings: [orange]}
ingredients:
  - 1 beetroot | pelée, en dés | peeled and diced
  - 6 orange
  - 1 tbsp sugar
  - 1 tsp orange_blossom_water
  - 400 ml water
steps:
  - fr: Faites cuire la betterave 20 min à couvert dans l’eau avec le sucre, puis laissez refroidir 15 min.
    en: Simmer the beetroot, covered, in the water with the sugar for 20 min, then cool for 15 min.
  - fr: Mixez-la avec son eau et le jus des oranges.
    en: Blend it with its water and the juice of the oranges.
  - fr: Passez au tamis, ajoutez la fleur d’oranger et gardez au frais jusqu’au service.
    en: Pass through a sieve, add the orange blossom water and keep cold until needed.
