title: {fr: Njanga rice, en: Njanga rice}
aliases: [riz aux écrevisses, crayfish rice]
summary:
  fr: Riz à l’huile rouge et aux petites crevettes séchées, le plat économique des régions anglophones.
  en: Rice cooked with red oil and tiny dried shrimp, the thrifty pot of the English-speaking regions.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
freezes: true
art: {vessel: pot, plating: crown, base: rice gold, toppings: [prawn rust, onion, chilli]}
ingredients:
  - 340 g rice
  - 70 g dried_shrimp
  - 1 onion
  - 2 tomato
  - 1 country_onion
  - 1 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 650 ml water | bouillante | boiling
  - salt
steps:
  - fr: Pilez la moitié des crevettes séchées avec la graine de rondelle et rincez les autres.
    en: Pound half the dried shrimp with the country onion and rinse the rest.
  - fr: Faites grésiller l’oignon et les tomates hachés 4 min dans l’huile de palme, avec toutes les crevettes.
    en: Sizzle the chopped onion and tomatoes in the palm oil for 4 min, with all the shrimp.
  - fr: Ajoutez le riz rincé, l’eau bouillante, du sel et le piment entier.
    en: Add the rinsed rice, the boiling water, salt and the whole Scotch bonnet.
  - fr: Fermez bien et cuisez 18 min à feu doux, jusqu’à ce que les grains soient secs et jaunes. Retirez le piment avant d’égrener.
    en: Cover tightly and cook for 18 min over low heat, until the grains are dry and yellow. Remove the Scotch bonnet before fluffing.
