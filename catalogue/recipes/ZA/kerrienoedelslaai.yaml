title: {fr: Salade de pâtes au curry, en: Curried noodle salad}
aliases: [kerrienoedelslaai]
summary:
  fr: Pâtes froides dans une sauce aigre-douce au curry, la salade qu’une tante apporte à chaque braai.
  en: Cold pasta in a sweet-sour curry dressing, the salad that an aunt brings to every braai.
type: side
servings: 6
minutes: 80
frequency: sometimes
keeps: 3
art: {vessel: bowl, plating: pool, base: macaroni orange, toppings: [pepper green, onion]}
ingredients:
  - 250 g macaroni
  - 1 green_pepper
  - 1 onion
  - 1 tbsp curry_powder
  - 3 tbsp vegetable_oil
  - 5 tbsp ketchup
  - 3 tbsp chutney
  - 3 tbsp vinegar
  - salt
steps:
  - fr: Cuisez les macaronis 9 min à l’eau salée, en les gardant fermes.
    en: Cook the macaroni in salted water for 9 min, keeping it firm.
  - fr: Chauffez le curry 1 min dans l’huile à feu doux, puis fouettez-y le ketchup, le chutney et le vinaigre.
    en: Warm the curry powder in the oil over low heat for 1 min, then whisk in the ketchup, chutney and vinegar.
  - fr: Enrobez-en les pâtes égouttées, ajoutez le poivron et l’oignon hachés menu et laissez 1 h au froid.
    en: Coat the drained pasta in it, add the finely chopped green pepper and onion and chill for 1 h.
