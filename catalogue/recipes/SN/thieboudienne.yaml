title: {fr: Thiéboudienne, en: Thieboudienne}
aliases: [ceebu jën, tiep bou dien, thiep, tchep, riz au poisson, ceeb bu xonq]
summary:
  fr: Le riz rouge au poisson de Saint-Louis, plat national partagé à midi autour d’un grand bol.
  en: Saint-Louis’s red rice with fish, the national dish, shared at midday from one large bowl.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 145
festive: true
frequency: everyday
keeps: 1
goes_with: [sn-sauce-dakhar, sn-bissap, sn-beugueudj, sn-ataya]
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [fish_steak, carrot, cabbage, cassava]}
ingredients:
  - 1 kg grouper | en darnes épaisses | in thick steaks
  - 1 bunch parsley
  - 4 clove garlic
  - 1 tsp black_pepper
  - 200 ml vegetable_oil
  - 2 onion | hachés | chopped
  - 180 g tomato_paste
  - 30 g yet | rincé | rinsed
  - 40 g guedj | rincé | rinsed
  - 2.2 l water
  - 3 carrot
  - 300 g cassava | pelé, sans sa fibre centrale | peeled and cored
  - 400 g cabbage | en quartiers | in wedges
  - 1 aubergine | en quartiers | quartered
  - 3 african_aubergine | diakhatou, entières | diakhatou, left whole
  - 10 g dried_hibiscus | bissap blanc ; le rouge tache le riz et s’infuse à part, avec le tamarin | white bissap; red stains the rice, so steep it apart with the tamarind
  - 40 g tamarind
  - 1 scotch_bonnet optional
  - 850 g broken_rice
  - 2 lime optional | en quartiers | in wedges
  - salt
steps:
  - fr: Pilez le persil, l’ail, le poivre et un peu de sel. Entaillez les darnes de mérou et glissez-y cette farce, le rof.
    en: Pound the parsley, garlic, pepper and a little salt. Slit the grouper steaks and push in this stuffing, the rof.
  - fr: Dorez le poisson 6 min dans l’huile à feu vif, dans une grande marmite, et retirez-le. Faites-y revenir les oignons, le yet et le concentré de tomate 10 min à feu moyen, jusqu’à ce que l’huile rougisse.
    en: Brown the fish in the oil in a large pot over high heat for 6 min and lift it out. Fry the onions, yet and tomato purée over medium heat for 10 min, until the oil turns red.
  - fr: Ajoutez l’eau, le guedj, les carottes, le manioc, le chou et du sel. Laissez bouillir doucement 25 min à couvert.
    en: Add the water, fermented fish, carrots, cassava, cabbage and salt. Cover and boil gently for 25 min.
  - fr: "Ajoutez l’aubergine, les diakhatous, l’hibiscus, le piment entier et le poisson, et laissez frémir 15 min, jusqu’à ce que le manioc soit tendre à cœur. Ne percez pas les diakhatous : ils rendraient le bouillon amer."
    en: Add the aubergine, diakhatou, hibiscus, whole Scotch bonnet and fish, and simmer for 15 min, until the cassava is tender right through. Do not pierce the diakhatou, or the broth will turn bitter.
  - fr: Pendant ce temps, lavez le riz et précuisez-le 15 min à la vapeur, dans une passoire fine couverte, posée sur la marmite.
    en: Meanwhile, wash the rice and steam it for 15 min in a covered fine colander set over the pot.
  - fr: Sortez le poisson, les légumes et l’hibiscus à l’écumoire et gardez-les au chaud. Dans un bol, arrosez le tamarin d’une louche de bouillon brûlant et écrasez-le.
    en: Lift out the fish, vegetables and hibiscus and keep them warm. Put the tamarind in a bowl, ladle on some scalding broth and mash it.
  - fr: "Versez le riz dans la marmite : le bouillon doit tout juste le recouvrir, retirez le surplus. Couvrez et cuisez 30 min à feu très doux en le retournant à mi-cuisson."
    en: Tip the rice into the pot; the broth should only just cover it, so ladle off any extra. Cover and cook on very low heat for 30 min, turning it halfway.
  - fr: Étalez le riz dans un grand plat, le poisson au centre, les légumes et le bissap autour. Servez avec le tamarin, les citrons verts et la croûte grattée au fond, le xooñ.
    en: Spread the rice on a platter with the fish in the middle and the vegetables and bissap around it. Serve with the tamarind, the limes and the crust scraped from the pot, the xooñ.
