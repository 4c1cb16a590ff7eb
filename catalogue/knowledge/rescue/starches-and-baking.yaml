rice_mushy:
  questions:
    - Mon riz est pâteux
    - My jollof is soggy
    - Trop d’eau dans le riz
    - Mon riz est devenu de la pâte
  fr: Égouttez l’excès d’eau, puis laissez sécher à découvert à feu très doux, ou étalé 10 min au four à 160 °C. Ne remuez pas, et mettez moins d’eau la prochaine fois.
  en: Drain any excess water, then dry it uncovered on very low heat, or spread out in the oven at 160 °C for 10 min. Don’t stir, and use less water next time.

rice_hard:
  questions:
    - Mon riz est encore dur
    - My jollof is undercooked
    - Rice is too dry
    - Les grains de riz sont durs
    - Undercooked rice
    - Rice is hard and the water has dried
  fr: "Aspergez de quelques cuillerées d’eau chaude, couvrez hermétiquement, avec du papier aluminium au besoin, et laissez 10 min à feu très doux : la vapeur finit la cuisson."
  en: "Sprinkle on a few spoonfuls of hot water, cover tightly, with foil if needed, and leave on very low heat for 10 min: the steam finishes it."

rice_burnt:
  questions:
    - Mon riz a brûlé
    - My jollof keeps burning
    - Le riz attache au fond
    - Le riz sent le brûlé
  fr: "Coupez le feu et transvasez le dessus dans une autre marmite, sans gratter. Finissez à feu très doux, bien couvert : le riz cuit à la vapeur, pas à la flamme."
  en: "Turn off the heat and transfer the top to another pot without scraping. Finish on very low heat, tightly covered: steam cooks rice, not the flame."

rice_sticky:
  questions:
    - Mon riz colle
    - Why does my rice clump together?
  fr: Étalez-le quelques minutes et égrenez-le à la fourchette. La prochaine fois, rincez-le bien, mettez moins d’eau et ne remuez pas.
  en: Spread it out for a few minutes and loosen it with a fork. Next time, rinse it well, use less water and don’t stir.

rice_salty:
  questions:
    - Mon riz est trop salé
    - Too much pepper in my rice
    - My jollof is too spicy
  fr: Cuisez un peu de riz nature, sans sel, et mélangez les deux. Un riz blanc peut aussi se rincer vite à l’eau bouillante.
  en: Cook some plain, unsalted rice and mix the two. White rice can also be rinsed quickly with boiling water.

swallow_lumps:
  questions:
    - My swallow has lumps
    - Des grumeaux dans mon tô
    - Smooth swallow
    - Foufou bien lisse
  fr: Écrasez les grumeaux contre la paroi avec un peu d’eau chaude, à feu doux. La prochaine fois, délayez d’abord une partie de la farine à l’eau froide et ajoutez le reste peu à peu, en remuant.
  en: Press the lumps against the side of the pot with a little hot water, on low heat. Next time, start with a paste of flour and cold water, and add the rest gradually while you stir.

swallow_soft:
  questions:
    - My swallow is too soft
    - Mon foufou est trop liquide
    - Sticky swallow
    - Watery swallow
  fr: Remettez à feu doux, ajoutez un peu de la même farine en pluie et travaillez 5 min. La pâte se raffermit aussi en tiédissant.
  en: Put it back on low heat, sprinkle in a little more of the same flour and work it for 5 min. It also firms up as it cools.

swallow_hard:
  questions:
    - My swallow is too hard
    - Mon tô est trop épais
  fr: Creusez quelques trous, versez un peu d’eau bouillante, couvrez 3 min à feu doux, puis retravaillez la pâte jusqu’à ce qu’elle soit brûlante et souple.
  en: Poke a few holes, pour in a little boiling water, cover on low heat for 3 min, then work it again until piping hot and supple.

couscous_wet:
  questions:
    - Mon couscous est pâteux
    - Attiéké trop mou
    - Too much water in the couscous
    - Couscous collant
    - Le couscous a trop bu de sauce
  fr: Étalez-le sur un grand plat, laissez-le sécher 15 min, puis égrenez-le avec les mains huilées. Un court passage au four doux finit de le sécher.
  en: Spread it on a large dish, let it dry for 15 min, then rub it loose with oiled hands. A short spell in a low oven finishes drying it.

pasta_overcooked:
  questions:
    - Mes pâtes sont trop cuites
    - Soggy noodles
  fr: Rincez-les à l’eau froide, égouttez bien et faites-les sauter 2 min à feu vif dans un peu d’huile.
  en: Rinse in cold water, drain well and fry on high heat in a little oil for 2 min.

dough_not_rising:
  questions:
    - Ma pâte ne lève pas
    - My bread did not rise
    - Mes beignets ne gonflent pas
    - Scones never rise
  fr: "Il lui faut 1 à 2 h, couverte, dans un endroit tiède. Si rien ne bouge, la levure est périmée ou l’eau était trop chaude : incorporez de la levure neuve délayée à l’eau tiède."
  en: "It needs 1 to 2 h, covered, somewhere warm. If nothing happens, the yeast is old or the water was too hot: work in fresh yeast dissolved in lukewarm water."

dough_sticky:
  questions:
    - Ma pâte colle
    - My batter is too runny
  fr: Laissez-la reposer 15 min et huilez vos mains. Si elle reste trop molle, ajoutez de la farine une cuillerée à la fois.
  en: Rest it for 15 min and oil your hands. If it is still too slack, add flour a spoonful at a time.

dough_dry:
  questions:
    - Ma pâte est trop dure
    - My dough cracks
    - Pâte trop sèche
  fr: Mouillez vos mains et pétrissez pour incorporer l’eau peu à peu, puis couvrez et laissez reposer 20 min.
  en: Wet your hands and knead the water in little by little, then cover it and rest it for 20 min.

fritter_oily:
  questions:
    - Mes beignets sont trop gras
    - My puff puff soaks oil
    - Les beignets boivent l’huile
    - Fritters absorb oil
    - Les beignets absorbent l’huile
  fr: L’huile n’est pas assez chaude, ou la pâte est trop liquide. Visez 175 °C, faites de petites fournées et égouttez sur une grille.
  en: The oil is not hot enough, or the batter is too runny. Aim for 175 °C, fry small batches and drain on a rack.

fritter_raw:
  questions:
    - Mes beignets sont crus dedans
    - Raw fritters
    - My fritters burn
    - Beignets pas cuits dedans
    - Fritters are brown outside and raw inside
  fr: L’huile est trop chaude ou les boules trop grosses. Baissez le feu, faites-les plus petites et finissez les autres 10 min au four à 170 °C.
  en: The oil is too hot or the balls are too big. Lower the heat, make them smaller and finish the others in the oven at 170 °C for 10 min.

cake_sunk:
  questions:
    - Mon gâteau retombe
    - My cake sank
    - Mon gâteau ne gonfle pas
    - My cake is dense
    - Why does my cake sink?
    - It sank in the middle
    - My cake is flat
  fr: Il manquait de cuisson, le four a été ouvert trop tôt ou la levure était vieille. N’ouvrez pas pendant les 25 premières minutes et mélangez peu après la farine.
  en: It was underbaked, the oven was opened too soon or the raising agent was old. Keep the door shut for the first 25 minutes and mix little once the flour is in.

cake_stuck:
  questions:
    - Mon gâteau colle au moule
    - My cake is stuck
    - Démouler un gâteau
  fr: Attendez 10 min, passez une lame autour et posez le moule sur un torchon chaud et humide. La prochaine fois, graissez-le et farinez-le.
  en: Wait 10 min, run a knife around it and stand the tin on a hot, damp cloth. Next time, grease and flour the tin.

cake_burnt:
  questions:
    - Mon gâteau brûle dessus
    - My cake is raw in the middle
    - Gâteau pas cuit
    - Burnt cake
    - My cake is wet in the middle
    - Banana bread is wet in the middle
  fr: Couvrez-le de papier aluminium, baissez le four à 160 °C et prolongez par tranches de 10 min.
  en: Cover it with foil, lower the oven to 160 °C and carry on baking 10 min at a time.

bread_stale:
  questions:
    - Mon pain est dur
    - Stale bread
    - Pain rassis
  fr: Humectez la croûte et passez-le 5 min au four à 180 °C, ou faites-en de la chapelure. S’il est moisi, jetez-le en entier.
  en: Dampen the crust and bake it at 180 °C for 5 min, or turn it into crumbs. If it is mouldy, throw all of it away.

porridge_thin:
  questions:
    - Ma bouillie est trop liquide
    - My pap did not thicken
  fr: Remettez-la à feu doux en remuant. Si elle ne prend pas, ajoutez un peu de farine délayée à l’eau froide et cuisez 5 min.
  en: Put it back on low heat and stir. If it doesn’t thicken, add a little flour mixed with cold water and cook for 5 min.

chin_chin_hard:
  questions:
    - My chin chin is too hard
    - Mes biscuits sont trop durs
    - My fried chin chin came out hard
  fr: "La pâte a été trop travaillée ou manquait de gras. Mélangez juste assez et arrêtez la cuisson dès qu’ils sont blonds : ils durcissent en refroidissant."
  en: "The dough was overworked or short of fat. Mix only just enough and stop cooking at pale gold: they harden as they cool."

honey_set:
  questions:
    - Mon miel a cristallisé
    - My honey is hard
  fr: C’est normal et sans danger. Posez le pot dans de l’eau chaude, hors du feu, jusqu’à ce que le contenu redevienne liquide.
  en: It is normal and harmless. Stand the jar in hot water, off the heat, until the contents run again.

fritter_flat:
  questions:
    - Mes beignets retombent
    - My fritters collapsed
    - My fritters are flat
    - Mes sfenj sont plats
    - Ils retombent en refroidissant
  fr: "La pâte a trop levé ou elle est trop liquide, ou l’huile est trop froide. Faites frire dès que la pâte a doublé, dans une huile profonde à 170 °C, jusqu’à ce que le centre soit cuit."
  en: "The batter rose too long or is too thin, or the oil is too cool. Fry as soon as the batter has doubled, in deep oil at 170 °C, until the middle is cooked."
