title: {fr: Pain aux œufs grillé, en: Bread and egg}
aliases: [kosua ne paano]
summary:
  fr: Omelette aux légumes entre deux tranches de pain aplaties à la poêle, faite sous vos yeux à la gare routière.
  en: A vegetable omelette between slices of bread flattened in the pan, made as you watch at the lorry station.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [bread_slice gold, pepper green]}
ingredients:
  - 6 egg
  - 8 slice sliced_bread
  - 0.5 green_pepper
  - 1 carrot
  - 2 spring_onion
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Râpez la carotte, hachez le poivron et les oignons verts et fouettez-les avec les œufs salés.
    en: Grate the carrot, chop the green pepper and spring onions and whisk with the salted eggs.
  - fr: Étalez une portion dans la poêle enduite d’huile et posez aussitôt des tranches de pain de mie côte à côte dessus.
    en: Spread a portion in the pan, filmed with oil, and at once lay slices of bread side by side on it.
  - fr: Après 2 min, retournez le tout, rabattez les bords de l’omelette et refermez en sandwich.
    en: After 2 min, flip it all, tuck in the edges of the omelette and close into a sandwich.
  - fr: Pressez avec une assiette 1 min par face, puis passez au suivant.
    en: Press with a plate for 1 min a side, then go on to the next.
