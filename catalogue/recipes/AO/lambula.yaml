title: {fr: Lambula grillée, en: Grilled lambula}
aliases: [sardinha assada com farofa]
summary:
  fr: Sardines au gros sel sur la braise et farofa crue au vinaigre, le dîner à petit prix des musseques.
  en: Salted sardines off the coals with an uncooked vinegar farofa, the cheap dinner of Luanda’s musseques.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: beside, base: couscous cream, toppings: [small_fish, tomato, onion]}
ingredients:
  - 12 sardine | vidées | gutted
  - 260 g gari
  - 1 onion
  - 2 tomato
  - 2 tbsp vinegar
  - 2 tbsp olive_oil
  - 200 ml water
  - salt
steps:
  - fr: Poudrez les sardines de gros sel et laissez-les attendre 10 min.
    en: Sprinkle the sardines with coarse salt and let them wait for 10 min.
  - fr: Pendant ce temps, mélangez l’oignon et les tomates hachés, le vinaigre, l’huile d’olive et l’eau, puis ajoutez le gari en l’égrenant.
    en: Meanwhile, mix the chopped onion and tomatoes, vinegar, olive oil and water, then fork in the gari.
  - fr: Grillez les sardines 3 min de chaque côté, jusqu’à ce que l’œil blanchisse.
    en: Grill the sardines for 3 min on each side, until the eyes turn white.
  - fr: Posez-les sur la farofa pour qu’elle recueille leur jus.
    en: Lay them on the farofa so that it catches their juices.
