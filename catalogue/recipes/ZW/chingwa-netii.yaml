title: {fr: Pain au beurre de cacahuète et thé, en: Peanut butter bread and tea}
aliases: [chingwa netii, chingwa nedovi]
summary:
  fr: Grosses tartines au dovi et thé bouilli dans le lait, le petit-déjeuner des matins d’école.
  en: Thick slices spread with dovi and tea boiled in milk, breakfast on school mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 12
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [bread_slice, peanut]}
ingredients:
  - 600 ml water
  - 400 ml milk
  - 4 tsp black_tea
  - 3 tbsp sugar
  - 8 slice sliced_bread
  - 4 tbsp peanut_paste
steps:
  - fr: Chauffez l’eau, le lait, le thé noir et le sucre dans une casserole et laissez frémir 3 min, en surveillant la montée.
    en: Heat the water, milk, black tea and sugar in a pan and simmer for 3 min, watching that it does not boil over.
  - fr: Tartinez le pain de mie de pâte d’arachide et servez avec le thé passé.
    en: Spread the sliced bread with the peanut butter and serve with the strained tea.
