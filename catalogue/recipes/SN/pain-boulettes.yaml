title: {fr: Pain boulettes de poisson, en: Fish ball baguette}
aliases: [sandwich aux boulettes de poisson]
summary:
  fr: Boulettes de poisson au persil et oignons moutardés dans du pain, un dîner de rue, ici préparé avec des filets.
  en: Parsley fish balls and mustardy onions in bread, a street supper, made here from fillets.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
goes_with: [sn-sauce-kaani]
art: {vessel: board, plating: beside, base: baguette, sauce: onion gold, toppings: [meatball gold, chilli]}
ingredients:
  - 400 g white_fish_fillet | sans peau ni arêtes | skinless and boneless
  - 1.5 baguette
  - 2 onion
  - 2 clove garlic
  - 0.5 bunch parsley
  - 0.5 tsp chilli_powder optional
  - 1 tbsp mustard
  - 4 tbsp vegetable_oil
  - 0.5 tsp salt | pour les boulettes | for the fish balls
  - 2 pinch salt | pour les oignons | for the onions
steps:
  - fr: Émincez les oignons et mettez-les à fondre 15 min à couvert, sur feu moyen-doux, avec un tiers de l’huile et du sel.
    en: Slice the onions and set them to soften for 15 min, covered, over medium-low heat with a third of the oil and some salt.
  - fr: Pendant ce temps, hachez au robot l’ail, le persil et les croûtons de la baguette. Ajoutez le poisson épongé, le piment et du sel, et mixez par à-coups. Roulez des boulettes de la taille d’une balle de golf.
    en: Meanwhile, chop the garlic, parsley and the ends of the baguette in a food processor. Add the fish, patted dry, the chilli and salt, and pulse. Roll into portions the size of a golf ball.
  - fr: Dorez-les 10 min à la poêle dans le reste d’huile, à feu moyen, en les faisant rouler ; le cœur doit être blanc et ferme.
    en: Brown them in a frying pan in the remaining oil for 10 min over medium heat, rolling them about; the centre should be white and firm.
  - fr: Liez les oignons avec la moutarde et un filet d’eau. Fendez le pain, alignez-y les boulettes et nappez-les.
    en: Stir the mustard and a dash of water into the onions. Slit the bread, line up the fish balls inside and spoon the onions over.
