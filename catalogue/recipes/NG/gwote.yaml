title: {fr: Gwote, en: Gwote}
aliases: [gwate, pate acha, faten acha]
summary:
  fr: Potage épais de fonio et de légumes du jardin, que l’on sert à midi sur le plateau de Jos.
  en: A thick pottage of fonio and garden vegetables, served at midday on the Jos Plateau.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: calabash, plating: pool, base: porridge khaki, toppings: [leaves, aubergine cream, tomato]}
ingredients:
  - 280 g fonio
  - 4 african_aubergine
  - 200 g cabbage
  - 200 g amaranth_leaves
  - 50 g sorrel_leaves
  - 2 tomato
  - 4 spring_onion
  - 0.5 scotch_bonnet
  - 1 tbsp soumbala
  - 1 tbsp palm_oil
  - 1.8 l water | bouillante | boiling
  - salt
steps:
  - fr: Coupez en dés les aubergines africaines, les tomates et le piment. Faites-les bouillir 7 min dans l’eau avec le soumbala, l’huile de palme et du sel.
    en: Dice the African aubergines, tomatoes and Scotch bonnet. Boil them in the water for 7 min with the locust beans, palm oil and salt.
  - fr: Pendant ce temps, lavez le fonio jusqu’à ce qu’il ne dépose plus de sable. Émincez le chou, l’amarante, l’oseille et les oignons verts.
    en: Meanwhile, wash the fonio until it leaves no sand. Shred the cabbage, amaranth leaves, sorrel leaves and spring onions.
  - fr: Versez le fonio dans la marmite en remuant et laissez-le gonfler 7 min à feu moyen.
    en: Stir the fonio into the pot and let it swell over medium heat for 7 min.
  - fr: Ajoutez toute la verdure et cuisez 6 min. Le gwote doit couler lentement de la louche.
    en: Add all the greens and cook for 6 min. The gwote should drop slowly from the ladle.
