title: {fr: Thiéboudienne, en: Thieboudienne}
aliases: [ceebu jën, tiep bou dien, thiep, tchep, riz au poisson, ceeb bu xonq]
summary:
  fr: Le riz rouge au poisson de Saint-Louis, plat national partagé à midi autour d’un grand bol.
  en: Saint-Louis’s red rice with fish, the national dish, shared at midday from one large bowl.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 130
festive: true
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [fish_steak, carrot, cabbage, cassava]}
ingredients:
  - 1 kg grouper | en darnes épaisses | in thick steaks
  - 1 bunch parsley
  - 4 clove garlic
  - 1 tsp black_pepper
  - 150 ml vegetable_oil
  - 2 onion | hachés | chopped
  - 140 g tomato_paste
  - 30 g yet | rincé | rinsed
  - 40 g guedj | rincé | rinsed
  - 1.8 l water
  - 3 carrot
  - 300 g cassava | pelé, sans sa fibre centrale | peeled and cored
  - 400 g cabbage | en quartiers | in wedges
  - 1 aubergine | en quartiers | quartered
  - 1 scotch_bonnet
  - 550 g broken_rice
  - salt
steps:
  - fr: Pilez le persil, l’ail, le poivre et un peu de sel. Entaillez les darnes de mérou et glissez-y cette farce, le rof.
    en: Pound the parsley, garlic, pepper and a little salt. Slit the grouper steaks and push in this stuffing, the rof.
  - fr: Dorez le poisson 6 min dans l’huile à feu vif, dans une grande marmite, et retirez-le. Faites-y revenir les oignons, le yet et le concentré de tomate 10 min à feu moyen, jusqu’à ce que l’huile rougisse.
    en: Brown the fish in the oil in a large pot over high heat for 6 min and lift it out. Fry the onions, yet and tomato purée over medium heat for 10 min, until the oil turns red.
  - fr: Ajoutez l’eau, le guedj, les carottes, le manioc, le chou et du sel. Laissez bouillir doucement 25 min à couvert.
    en: Add the water, fermented fish, carrots, cassava, cabbage and salt. Cover and boil gently for 25 min.
  - fr: Ajoutez l’aubergine, le piment entier et le poisson. Après 15 min, quand le manioc est tendre à cœur, sortez tout à l’écumoire et gardez au chaud dans un peu de bouillon.
    en: Add the aubergine, whole Scotch bonnet and fish. After 15 min, once the cassava is tender right through, lift everything out and keep it warm in a little broth.
  - fr: "Versez le riz rincé dans la marmite : le bouillon doit le dépasser d’un doigt, retirez le surplus. Couvrez et cuisez 30 min à feu très doux en le retournant à mi-cuisson."
    en: Tip the rinsed rice into the pot; the broth should stand a finger above it, so ladle off any extra. Cover and cook on very low heat for 30 min, turning it halfway.
  - fr: Étalez le riz dans un grand plat, le poisson au centre et les légumes autour. Grattez la croûte du fond, le xooñ, et servez-la aussi.
    en: Spread the rice on a platter with the fish in the middle and the vegetables around it. Scrape up the crust, the xooñ, and serve that too.
