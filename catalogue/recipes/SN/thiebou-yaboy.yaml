title: {fr: Thiéboudienne au yaboy, en: Thieboudienne with yaboy}
aliases: [ceebu yaboy, riz à la sardinelle]
summary:
  fr: Le riz au poisson des jours ordinaires, avec la sardinelle et les quelques légumes que permet la dépense du jour.
  en: Rice and fish for ordinary days, with sardinella and the few vegetables that the day’s budget allows.
type: main
meals: [lunch]
servings: 4
minutes: 90
frequency: everyday
keeps: 1
goes_with: [sn-beugueudj, sn-sauce-dakhar, sn-ataya]
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [fish, carrot, cabbage, aubergine light_green]}
ingredients:
  - 700 g sardine | yaboy, écaillées et vidées | yaboy, scaled and gutted
  - 3 clove garlic
  - 0.5 bunch parsley
  - 0.5 tsp black_pepper
  - 100 ml vegetable_oil
  - 2 onion | hachés | chopped
  - 100 g tomato_paste
  - 20 g guedj | rincé | rinsed
  - 1.5 l water
  - 2 carrot | fendues | halved lengthways
  - 250 g cabbage | en quartiers | in wedges
  - 2 african_aubergine
  - 1 scotch_bonnet optional
  - 550 g broken_rice
  - 1 lime
  - 2 tsp salt
steps:
  - fr: Écrasez l’ail, le persil et le poivre avec un quart du sel. Incisez les sardines de près, pour couper leurs fines arêtes, et garnissez-les de cette pâte.
    en: Crush the garlic, parsley and pepper with a quarter of the salt. Score the sardines closely, to cut their fine bones, and fill them with this paste.
  - fr: Faites-les frire 3 min par face dans l’huile, dans la marmite, et sortez-les. Mettez à leur place les oignons et le concentré de tomate et remuez 8 min à feu moyen.
    en: Fry them in the oil in the pot for 3 min a side and take them out. Put the onions and tomato purée in their place and stir over medium heat for 8 min.
  - fr: Versez l’eau, ajoutez le guedj, les carottes, le chou, les aubergines et le piment entiers et le reste du sel. Couvrez et faites cuire 25 min.
    en: Pour in the water and add the fermented fish, carrots, cabbage, whole aubergines and Scotch bonnet and the remaining salt. Cover and cook for 25 min.
  - fr: Posez les poissons sur les légumes 4 min seulement, car ils se défont vite. Retirez poissons et légumes, et passez le bouillon s’il y reste des arêtes.
    en: Rest the fish on the vegetables for just 4 min, as they soon fall apart. Remove the fish and vegetables, and strain the broth if any bones are left in it.
  - fr: Cuisez le riz lavé 28 min à couvert et à feu très doux, dans assez de bouillon pour le dépasser d’un doigt. Garnissez-le du poisson, des légumes et du citron vert en quartiers.
    en: Cook the washed rice, covered, on very low heat for 28 min, in enough broth to stand a finger above it. Top with the fish, vegetables and lime wedges.
