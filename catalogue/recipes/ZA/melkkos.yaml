title: {fr: Melkkos, en: Melkkos}
summary:
  fr: Lait épaissi de miettes de pâte et couvert de sucre à la cannelle, pour un matin froid ou un dimanche soir.
  en: Milk thickened with crumbs of dough under cinnamon sugar, for a cold morning or a Sunday night.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
keeps: 1
art: {vessel: clay, plating: pool, base: porridge cream, toppings: [cinnamon], finish: spice}
ingredients:
  - 1.1 l milk
  - 120 g wheat_flour
  - 35 g butter | froid | cold
  - 3 tbsp sugar
  - 1.5 tsp cinnamon
  - 1 pinch salt
steps:
  - fr: Frottez le beurre, la farine et le sel entre vos doigts, en flocons irréguliers.
    en: Rub the butter, flour and salt between your fingers into uneven flakes.
  - fr: Chauffez le lait presque à ébullition et faites-y tomber les flocons peu à peu, en tournant.
    en: Heat the milk almost to boiling and drop in the flakes little by little, stirring.
  - fr: Laissez 12 min à feu doux ; de petits grumeaux tendres doivent subsister.
    en: Leave over low heat for 12 min; small, tender lumps should remain.
  - fr: Servez en assiettes creuses, sous le sucre mêlé de cannelle.
    en: Serve in soup plates, under the sugar mixed with the cinnamon.
