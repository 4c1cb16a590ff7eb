title: {fr: Gwote, en: Gwote}
aliases: [gwate, pate acha, faten acha]
summary:
  fr: Potage épais de fonio, de bœuf à l’os et de légumes du jardin, servi à midi sur le plateau de Jos.
  en: A thick pottage of fonio, beef on the bone and garden vegetables, served at midday on the Jos Plateau.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: regional
keeps: 2
art: {vessel: calabash, plating: pool, base: porridge khaki, toppings: [leaves, meat, aubergine cream]}
ingredients:
  - 240 g fonio
  - 500 g beef_on_bone | poitrine, en petits morceaux | brisket, in small pieces
  - 4 african_aubergine
  - 200 g cabbage
  - 200 g amaranth_leaves
  - 50 g sorrel_leaves
  - 2 tomato
  - 4 spring_onion
  - 0.5 scotch_bonnet optional
  - 1 tbsp soumbala
  - 1 tbsp palm_oil
  - 2.2 l water
  - salt
steps:
  - fr: Laissez frémir le bœuf 1 h à couvert dans l’eau salée. Ajoutez le soumbala, l’huile de palme, puis les aubergines africaines, les tomates et le piment en dés, et faites bouillir 7 min.
    en: Simmer the beef in the salted water, covered, for 1 h. Add the locust beans, palm oil and the diced African aubergines, tomatoes and Scotch bonnet, and boil for 7 min.
  - fr: Pendant ce temps, lavez le fonio jusqu’à ce qu’il ne dépose plus de sable. Émincez le chou, l’amarante, l’oseille et les oignons verts.
    en: Meanwhile, wash the fonio until it leaves no sand. Shred the cabbage, amaranth leaves, sorrel leaves and spring onions.
  - fr: Versez le fonio dans la marmite en remuant et laissez-le gonfler 7 min à feu moyen.
    en: Stir the fonio into the pot and let it swell over medium heat for 7 min.
  - fr: Ajoutez toute la verdure et cuisez 6 min. Le gwote doit couler lentement de la louche.
    en: Add all the greens and cook for 6 min. The gwote should drop slowly from the ladle.
