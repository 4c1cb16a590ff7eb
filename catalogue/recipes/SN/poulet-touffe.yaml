title: {fr: Poulet touffé, en: Smothered chicken (touffé)}
aliases: [toufé]
summary:
  fr: Poulet cuit à l’étouffée dans le jus de ses oignons, avec des pommes de terre, pour le repas du soir.
  en: Chicken smothered in the juice of its onions, with potatoes, for the evening meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 3
goes_with: [sn-pain]
art: {vessel: pot, plating: pool, sauce: onion yellow, toppings: [drumstick beige, potato, tomato]}
ingredients:
  - 900 g chicken | en morceaux, sans peau | in pieces, skinned
  - 3 clove garlic | pilé | pounded
  - 0.5 tsp black_pepper
  - 1 tbsp mustard
  - 4 onion | en rondelles épaisses | in thick rings
  - 800 g potato | en tranches épaisses | thickly sliced
  - 2 tomato | en rondelles | sliced
  - 1 green_pepper | en anneaux | in rings
  - 1 lemon
  - salt
steps:
  - fr: Massez le poulet avec l’ail, le poivre, la moutarde et du sel.
    en: Massage the chicken with the garlic, black pepper, mustard and salt.
  - fr: Superposez dans une cocotte les oignons, le poulet, les pommes de terre salées, les tomates et le poivron. Ajoutez juste assez d’eau pour couvrir le fond.
    en: Layer the onions, chicken, salted potatoes, tomatoes and green pepper in a casserole. Add just enough water to wet the bottom.
  - fr: Fermez hermétiquement et cuisez 45 min à feu doux, en secouant la cocotte sans l’ouvrir.
    en: Close tightly and cook on low heat for 45 min, shaking the pot without opening it.
  - fr: Vérifiez que le jus du poulet est clair, pressez le citron et laissez réduire 5 min.
    en: Check that the chicken juices run clear, squeeze in the lemon and reduce for 5 min.
