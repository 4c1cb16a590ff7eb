title: {fr: Likahare, en: Likahare}
summary:
  fr: Les abats du mouton qu’on vient d’abattre, mijotés le jour même et partagés avec la papa.
  en: The offal of a freshly slaughtered sheep, stewed the same day and shared with papa.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 180
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Likahare, en: Likahare}, alternatives: [za-ujeqe, za-samp]}
art: {vessel: clay, plating: beside, base: ball white, sauce: chunky tan, toppings: [meat]}
ingredients:
  - 700 g tripe | de mouton, nettoyées | sheep’s, cleaned
  - 200 g lamb_liver
  - 1 onion | haché | chopped
  - 1 tomato | hachée | chopped
  - 1.2 l water
  - 340 g maize_flour for_starch
  - black_pepper
  - salt
steps:
  - fr: Ébouillantez les tripes, rincez-les et détaillez-les en lanières. Laissez-les cuire 2 h 15 dans l’eau salée, marmite fermée.
    en: Scald the tripe, rinse it and cut it into strips. Let it cook in the salted water for 2 h 15 with the pot closed.
  - fr: Ajoutez le foie en dés, l’oignon et la tomate, et poursuivez 25 min sans couvercle, jusqu’à ce que le jus colle aux lèvres. Relevez de poivre.
    en: Add the diced liver, onion and tomato, and go on for 25 min without the lid, until the juices are sticky on the lips. Sharpen with black pepper.
  - fr: Pendant ce temps, préparez la papa avec la farine de maïs et une fois et demie son volume d’eau bouillante, en 25 min de feu doux.
    en: Meanwhile, prepare the papa from the maize flour and one and a half times its volume of boiling water, with 25 min of low heat.
    for_starch: true
