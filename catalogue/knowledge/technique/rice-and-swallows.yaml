rice_basmati:
  questions:
    - Comment cuire le riz basmati ?
    - How much water for basmati?
    - Jollof with basmati
  fr: Comptez 1,5 volume de liquide, sauce comprise, pour 1 de riz bien rincé. Cuisez 12 min à couvert à feu très doux, puis laissez reposer 10 min sans remuer. Le basmati étuvé, dit sella, demande 2 volumes et environ 20 min.
  en: Use 1.5 parts liquid, sauce included, to 1 of well-rinsed rice. Cook covered on very low heat for 12 min, then rest it for 10 min without stirring. Parboiled basmati, sold as sella, needs 2 parts and about 20 min.

rice_oven:
  questions:
    - How to cook jollof in the oven
    - Riz au four
  fr: "Mélangez le riz rincé à la sauce bouillante dans un plat, avec environ 1,5 volume de liquide pour 1 de riz. Fermez bien avec du papier aluminium et enfournez à 180 °C : 30 min pour un riz blanc, 45 à 60 min pour un riz étuvé. Laissez reposer avant d’égrener."
  en: "Stir the rinsed rice into the boiling sauce in a dish, with about 1.5 parts liquid to 1 of rice. Seal with foil and bake at 180 °C: 30 min for white rice, 45 to 60 min for parboiled. Rest it before fluffing."

rice_crowd:
  questions:
    - Cook rice for a party without it going mushy
    - A big pot of rice goes mushy
    - Cuire le riz dans une grande marmite
    - Cook rice evenly
    - How do I cook rice in a big pot?
  fr: Prenez une marmite large, ou deux, que le riz cru ne remplit qu’au quart. Mettez un peu moins d’eau en proportion, fermez bien et cuisez à feu doux. Retournez une seule fois, du fond vers le haut, puis répartissez dans des plats dès que c’est cuit.
  en: Use a wide pot, or two, filled only a quarter with raw rice. Add proportionally a little less water, seal it well and cook on low heat. Turn it just once, bottom to top, then divide it between trays as soon as it is done.

rice_coconut:
  questions:
    - My coconut rice is sticky
    - Cuire le riz au lait de coco
    - Coconut rice burns
  fr: "Comptez le lait de coco dans le liquide total : moitié lait de coco, moitié eau. Rincez bien le riz et baissez le feu au minimum dès l’ébullition, car le fond attache vite. Laissez reposer 10 min avant d’égrener."
  en: "Count the coconut milk as part of the liquid: half coconut milk, half water. Rinse the rice well and turn the heat right down once it boils, as the bottom catches quickly. Rest it for 10 min before fluffing."

rice_local:
  questions:
    - Ofada rice smell
    - How do I cook ofada rice?
    - Comment cuire le riz local ?
    - Wash ofada rice
  fr: Triez-le et lavez-le dans plusieurs eaux. Faites-le bouillir 10 min, rincez, puis finissez 15 à 20 min dans une eau neuve. L’odeur forte de l’ofada est normale, mais un riz qui sent le moisi se jette.
  en: Pick it over and wash it in several changes of water. Boil it for 10 min, rinse, then finish it in fresh water for 15 to 20 min. Ofada’s strong smell is normal, but rice that smells musty should be thrown away.

rice_stuffing:
  questions:
    - Le riz de la farce, cru ou précuit ?
    - Raw or cooked rice for stuffing?
    - Mes courgettes farcies se vident
    - Stuffed vegetables burst
  fr: Pour des légumes mijotés 40 à 50 min dans un liquide, mettez le riz cru et rincé ; pour le four, précuisez-le 10 min. Ne remplissez qu’aux trois quarts, car il gonfle. Serrez-les dans la marmite et laissez seulement frémir.
  en: For vegetables simmered in liquid for 40 to 50 min, use raw, rinsed rice; for the oven, parboil it for 10 min. Fill them only three-quarters, as it swells. Pack them snugly in the pot and keep to a gentle simmer.

rice_balls:
  questions:
    - Omo tuo won’t hold its shape
    - How do I make rice balls?
    - Façonner le riz en boules
  fr: Prenez un riz non étuvé et cuisez-le très tendre, dans 3 volumes d’eau pour 1. Écrasez-le chaud à la spatule, puis roulez chaque portion dans un bol mouillé.
  en: Use rice that is not parboiled and cook it very soft, in 3 parts water to 1. Mash it hot with a wooden spoon, then roll each portion in a wet bowl.

amala_make:
  questions:
    - How do I turn amala?
    - Préparer l’amala
  fr: Baissez le feu sous l’eau bouillante, réservez-en un peu, puis versez la farine en tournant vite et fort. Ajoutez un trait d’eau réservée, couvrez 5 min à feu doux et battez de nouveau. Comptez environ 2 volumes d’eau pour 1 de farine.
  en: Lower the heat under the boiling water, set a little aside, then pour in the flour, turning fast and hard. Add a splash of the reserved water, cover for 5 min on low heat and beat again. Allow about 2 parts water to 1 of flour.

ugali_make:
  questions:
    - How do I make ugali?
    - Comment préparer le sadza ?
    - How do I cook nshima?
    - How do I mingle posho?
  fr: Comptez environ 2 volumes d’eau pour 1 de farine de maïs. Faites d’abord une bouillie avec le tiers de la farine et laissez-la bouillir 5 min. Ajoutez le reste peu à peu en écrasant contre la paroi, puis couvrez 10 min à feu doux.
  en: Allow about 2 parts water to 1 of maize meal. First make a porridge with a third of the meal and let it bubble for 5 min. Add the rest gradually, pressing it against the side, then cover for 10 min on low heat.

phutu_make:
  questions:
    - How do I make krummelpap?
    - Phutu crumbly, not sticky
    - Comment réussir le phutu ?
  fr: "Il faut peu d’eau : environ 2 volumes pour 3 de farine de maïs. Versez la farine dans l’eau bouillante salée, couvrez 5 min sans remuer, puis émiettez à la fourchette. Laissez 30 min à couvert à feu très doux, en égrenant de temps en temps."
  en: "Use little water: about 2 parts to 3 of maize meal. Tip the meal into boiling salted water, cover for 5 min without stirring, then crumble it with a fork. Leave it covered on very low heat for 30 min, fluffing now and then."

placali_make:
  questions:
    - Comment préparer le placali ?
    - How do I cook cassava dough?
    - How do I cook akpu?
  fr: Délayez la pâte fermentée dans de l’eau et tamisez-la pour ôter les fibres. Tournez sans arrêt à feu moyen, 15 à 20 min. C’est cuit quand elle est élastique et un peu translucide, sans trace blanche.
  en: Loosen the fermented dough with water and sieve out the fibres. Stir constantly over medium heat for 15 to 20 min. It is cooked when stretchy and slightly translucent, with no white streaks.

swallow_microwave:
  questions:
    - Fufu in the microwave
    - Préparer le foufou au micro-ondes
  fr: Délayez 1 volume de farine à foufou dans environ 1,5 volume d’eau, dans un grand bol en verre. Chauffez 3 min, travaillez à la spatule, puis recommencez par tranches de 2 min jusqu’à ce que la pâte soit élastique, sans goût de cru.
  en: Mix 1 part fufu flour with about 1.5 parts water in a large glass bowl. Heat for 3 min, beat with a wooden spoon, then repeat 2 min at a time until it is stretchy, with no raw taste.

yam_pound:
  questions:
    - My pounded yam has lumps
    - Comment piler le foutou ?
    - L’igname fait des morceaux dans le mortier
    - How do I pound yam?
    - Ça fait des boules quand je pile
    - Piler le foutou banane
  fr: Cuisez les morceaux jusqu’à ce qu’ils soient très tendres et écrasez-les un par un, sans eau, l’igname encore bien chaude. Ne mouillez, par petites touches, qu’une fois la pâte lisse. Le plantain et le manioc se pilent séparément avant d’être réunis.
  en: Boil the pieces until very tender and crush them one at a time, without water, while yam is still hot. Add water, a little at a time, only once the dough is smooth. Pound plantain and cassava separately before combining them.

swallow_shape:
  questions:
    - How do I wrap fufu?
    - Façonner le foufou en boule
    - How do I shape swallow?
  fr: Mouillez un bol, déposez-y une portion chaude et faites-la rouler jusqu’à ce qu’elle soit lisse. Couvrez-la aussitôt pour éviter la croûte. Pour l’emballer, prenez une feuille ou un film alimentaire prévu pour la chaleur.
  en: Wet a bowl, drop in a hot portion and roll it around until smooth. Cover it at once so that no crust forms. To wrap it, use a leaf or food wrap that is made for heat.

couscous_roll:
  questions:
    - Rouler le couscous à la main
    - How do I roll couscous?
    - Rouler les grains de mil
  fr: "Aspergez la semoule ou la farine de quelques gouttes d’eau et tournez, main à plat, sans appuyer. Alternez eau et poudre, très peu à la fois : trop d’eau fait de gros grains. Passez au tamis pour les égaliser."
  en: "Sprinkle the semolina or flour with a few drops of water and circle a flat hand over it without pressing. Alternate water and dry meal, very little at a time: too much water makes big grains. Rub them through a sieve to even them out."

injera_pour:
  questions:
    - Pouring injera in a circle
    - Verser la pâte d’injera
    - How do I pour injera?
  fr: Prenez un pichet et une pâte fluide comme celle des crêpes. Versez en un filet continu sur la plaque chaude, en spirale, du bord vers le centre. Ne l’étalez pas à la cuillère.
  en: Use a jug and a batter as thin as for pancakes. Pour a steady stream onto the hot plate in a spiral, from the edge to the centre. Don’t spread it with a spoon.

oats_cook:
  questions:
    - How do I cook oats?
    - Temps de cuisson des flocons d’avoine
  fr: Comptez 1 volume de flocons pour 2 à 3 d’eau ou de lait. Laissez frémir 5 min en remuant ; la bouillie épaissit encore dans le bol.
  en: Use 1 part oats to 2 or 3 of water or milk. Simmer for 5 min, stirring; it thickens further in the bowl.
