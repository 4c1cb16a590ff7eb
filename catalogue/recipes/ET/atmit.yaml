title: {fr: Atmit, en: Atmit}
aliases: [muk]
summary:
  fr: Bouillie d’avoine et d’orge à boire à la tasse, donnée le matin aux jeunes mères et aux convalescents.
  en: A thin oat and barley gruel drunk from a cup, given in the morning to new mothers and convalescents.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
keeps: 1
art: {vessel: cup, plating: pool, sauce: creamy cream, toppings: [butter]}
ingredients:
  - 80 g oats
  - 40 g barley_flour
  - 700 ml water
  - 400 ml milk
  - 3 tbsp honey
  - 1 tbsp niter_kibbeh optional
  - 1 pinch cardamom | moulue | ground
steps:
  - fr: Mixez les flocons d’avoine en poudre et délayez-les à froid dans l’eau avec la farine d’orge.
    en: Blend the oats to a powder and mix them into the cold water with the barley flour.
  - fr: Passez au-dessus d’une casserole et cuisez 10 min à feu moyen sans cesser de tourner.
    en: Strain into a saucepan and cook over medium heat for 10 min, stirring all the time.
  - fr: Ajoutez le lait, le miel et la cardamome, puis laissez frémir 3 min ; la bouillie doit rester buvable.
    en: Add the milk, honey and cardamom and simmer for 3 min; it should stay thin enough to drink.
  - fr: Faites fondre une pointe de niter kibbeh dans chaque tasse.
    en: Melt a dab of niter kibbeh into each cup.
