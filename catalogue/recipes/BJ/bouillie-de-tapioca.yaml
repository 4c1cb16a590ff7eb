title: {fr: Bouillie de tapioca, en: Tapioca porridge}
summary:
  fr: Éclats de tapioca cuits à la citronnelle et blanchis de lait, pour un petit-déjeuner tout doux.
  en: Tapioca cooked with lemongrass and whitened with milk, for the gentlest of breakfasts.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
occasions: [iftar]
keeps: 1
goes_with: [bj-yovo-doko]
art: {vessel: bowl, plating: pool, base: porridge white, toppings: [peanut]}
ingredients:
  - 160 g tapioca
  - 1.1 l water
  - 1 lemongrass
  - 3 tbsp sugar
  - 170 ml evaporated_milk
  - 40 g roasted_peanuts optional
steps:
  - fr: Laissez gonfler le tapioca 15 min dans un tiers de l’eau.
    en: Let the tapioca swell in a third of the water for 15 min.
  - fr: Pendant ce temps, infusez la citronnelle 10 min dans le reste de l’eau, frémissante, et ôtez-la.
    en: Meanwhile, infuse the lemongrass in the rest of the water at a simmer for 10 min and take it out.
  - fr: Versez-y le tapioca et remuez 12 min à feu doux, jusqu’à ce que les grains soient transparents.
    en: Tip in the tapioca and stir over low heat for 12 min, until the grains are clear.
  - fr: Ajoutez le sucre et le lait concentré non sucré et parsemez d’arachides grillées.
    en: Add the sugar and evaporated milk and scatter with the roasted peanuts.
