title: {fr: Fatta bel laban, en: Fatta bel laban}
aliases: [fattet laban, pain au lait chaud, فتة باللبن]
summary:
  fr: Pain grillé au beurre clarifié et noyé de lait chaud sucré, un souper d’hiver des campagnes.
  en: Bread toasted in ghee and drowned in hot sweet milk, a winter supper in the countryside.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: sometimes
keeps: 0
art: {vessel: clay, plating: pool, sauce: creamy white, toppings: [chips gold, butter]}
ingredients:
  - 5 pita | frais ou rassis | fresh or stale
  - 1 l milk
  - 2 tbsp ghee
  - 3 tbsp sugar
steps:
  - fr: Déchirez les pains pita en bouchées et remuez-les 7 min dans le ghee, à feu moyen, jusqu’à ce qu’ils soient croustillants.
    en: Tear the pittas into bite-sized pieces and stir them in the ghee for 7 min over medium heat, until crisp.
  - fr: Pendant ce temps, amenez le lait au bord de l’ébullition avec le sucre.
    en: Meanwhile, bring the milk to the brink of boiling with the sugar.
  - fr: Répartissez le pain dans des bols, en gardant une poignée, et versez le lait dessus.
    en: Share the bread between bowls, keeping back a handful, and pour the milk over.
  - fr: Laissez reposer 3 min à couvert pour qu’il gonfle, puis ajoutez les morceaux restés croquants.
    en: Leave, covered, for 3 min so that it swells, then add the pieces that are still crisp.
