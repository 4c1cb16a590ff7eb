title: {fr: Mpiodi en sauce tomate, en: Mpiodi in tomato sauce}
aliases: [thomson, chinchard frit]
summary:
  fr: Le chinchard, dit « thomson », frit puis passé dans une sauce rouge, dîner ordinaire de Kinshasa avec le fufu.
  en: Horse mackerel, nicknamed “thomson”, fried and turned in red sauce, Kinshasa’s ordinary dinner with fufu.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-fufu-de-semoule, dish: {fr: Mpiodi en sauce tomate, en: Mpiodi in tomato sauce}, alternatives: [cd-fufu-mais-manioc, cd-chikwangue, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: onion red, toppings: [fish brown]}
ingredients:
  - 3 mackerel | vidés, à défaut de chinchards | gutted, in place of horse mackerel
  - 2 onion
  - 3 clove garlic
  - 1 tin tomato_paste
  - 1 pinch nutmeg
  - 4 tbsp vegetable_oil
  - 300 ml water
  - 320 g fine_semolina for_starch
  - salt
steps:
  - fr: Coupez les maquereaux en deux, incisez-les, salez-les et faites-les frire 9 min dans l’huile. Réservez.
    en: Halve, score and salt the mackerel and fry them in the oil for 9 min. Set aside.
  - fr: Dans la même poêle, remuez les oignons, l’ail et le concentré de tomate 4 min. Mouillez avec l’eau, ajoutez la muscade et le poisson et laissez frémir 10 min.
    en: In the same pan, stir the onions, garlic and tomato purée for 4 min. Add the water, nutmeg and fish and simmer for 10 min.
  - fr: Pendant ce temps, versez la semoule dans deux fois son volume d’eau bouillante et battez 8 min à la spatule, jusqu’à obtenir un fufu compact.
    en: Meanwhile, pour the semolina into twice its volume of boiling water and beat with a paddle for 8 min, to a compact fufu.
    for_starch: true
  - fr: Façonnez une boule par assiette et posez le poisson et sa sauce à côté.
    en: Shape a ball for each plate and set the fish and its sauce alongside.
    for_starch: true
