title: {fr: Thiébou guinar, en: Thiebou guinar}
aliases: [ceebu ginaar, riz au poulet, thiep poulet]
summary:
  fr: Riz cuit dans le bouillon d’un poulet piqué d’ail et de persil, pour le déjeuner du dimanche.
  en: Rice cooked in the stock of a chicken studded with garlic and parsley, for Sunday lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
festive: true
frequency: sometimes
occasions: [ceremony, eid_fitr]
keeps: 1
goes_with: [sn-sauce-oignon, sn-bissap]
art: {vessel: enamel, plating: crown, base: rice gold, toppings: [drumstick, carrot, peas, pepper]}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 4 clove garlic
  - 0.5 bunch parsley
  - 1 tsp black_pepper
  - 1 tbsp mustard
  - 1 tbsp vinegar
  - 5 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 2 carrot | en dés | diced
  - 1 red_pepper | en lanières | in strips
  - 100 g peas
  - 2 bay_leaf
  - 520 g broken_rice
  - salt
steps:
  - fr: Écrasez l’ail avec le persil, le poivre et du sel. Piquez-en le poulet, puis frottez-le de moutarde et de vinaigre.
    en: Crush the garlic with the parsley, black pepper and salt. Push it into cuts in the chicken, then rub on the mustard and vinegar.
  - fr: Colorez les morceaux 12 min dans l’huile à feu vif ; ajoutez les oignons et laissez-les brunir 6 min.
    en: Brown the pieces in the oil over high heat for 12 min; add the onions and let them brown for 6 min.
  - fr: Couvrez d’eau, ajoutez le laurier et les carottes et mijotez 25 min. Sortez le poulet quand son jus est clair.
    en: Cover with water, add the bay leaves and carrots and simmer for 25 min. Take out the chicken once its juices run clear.
  - fr: Mesurez une fois et demie le volume du riz en bouillon, complété d’eau au besoin, et remettez-le seul dans la marmite. Versez-y le riz lavé, les petits pois et le poivron, couvrez et laissez cuire 25 min à feu doux.
    en: Measure out one and a half times the rice’s volume in broth, topped up with water if need be, and return only that to the pot. Add the washed rice, peas and red pepper, cover and cook on low heat for 25 min.
  - fr: Repassez le poulet 5 min sous le gril pour sécher la peau et posez-le sur le riz.
    en: Crisp the chicken skin under the grill for 5 min and set the pieces on the rice.
