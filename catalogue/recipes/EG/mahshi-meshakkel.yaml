title: {fr: Mahchi mechakkel, en: Mahshi meshakkel}
aliases: [mahshi kousa, légumes farcis égyptiens, محشي مشكل]
summary:
  fr: Courgettes, petites aubergines et poivrons farcis de riz à l’aneth, cuits debout pour le déjeuner d’été.
  en: Courgettes, baby aubergines and peppers filled with dill rice and cooked upright for summer lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
occasions: [friday, iftar]
keeps: 1
goes_with: [eg-salata-baladi]
art: {vessel: pot, plating: pool, sauce: clear rust, toppings: [stuffed_vegetable green, stuffed_vegetable purple, courgette]}
ingredients:
  - 500 g courgette | petites | small
  - 500 g aubergine | petites et fines | small and slim
  - 2 green_pepper
  - 300 g short_grain_rice
  - 1 onion | haché | chopped
  - 1 tin tinned_tomatoes | mixées | blended
  - 1 bunch dill | ciselé | chopped
  - 1 tsp baharat
  - 4 tbsp vegetable_oil
  - 500 ml water
  - 1 tsp salt | pour la farce | for the filling
  - salt
steps:
  - fr: Évidez les courgettes et les aubergines au vide-pomme en laissant une paroi mince. Décalottez et épépinez les poivrons.
    en: Core the courgettes and aubergines, leaving thin walls. Cut the caps off the peppers and deseed them.
  - fr: Faites revenir l’oignon 5 min dans l’huile, puis 8 min avec les trois quarts des tomates. Mêlez au riz cru avec l’aneth, le baharat et le sel mesuré.
    en: Fry the onion in the oil for 5 min, then for 8 min with three quarters of the tomatoes. Mix into the raw rice with the dill, baharat and measured salt.
  - fr: Remplissez les légumes aux trois quarts et dressez-les, ouverture en haut, dans une marmite.
    en: Fill the vegetables three quarters full and stand them, open end up, in a pot.
  - fr: Versez l’eau salée et le reste des tomates. Laissez cuire à couvert 45 min à feu doux, jusqu’à ce que le riz du dessus soit cuit.
    en: Pour in the salted water and remaining tomatoes. Cook, covered, for 45 min over low heat, until the topmost rice is done.
