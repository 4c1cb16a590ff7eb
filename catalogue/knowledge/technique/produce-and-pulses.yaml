soya_chunks_cook:
  questions:
    - How do I cook soya chunks?
    - Soya chunks taste like cardboard
    - Soak soya chunks
    - Soya chunks sans goût
  fr: Faites-les bouillir 5 min à l’eau salée, rincez, puis pressez-les fort pour chasser l’eau et son goût. Dorez-les dans l’huile avec des épices avant de les mijoter 15 min dans la sauce.
  en: Boil them in salted water for 5 min, rinse, then squeeze hard to get rid of the water and its taste. Brown them in oil with spices before simmering them in the sauce for 15 min.

mung_cook:
  questions:
    - How long to cook green grams?
    - Comment cuire les haricots mungo ?
  fr: Comptez 35 à 45 min dans 3 fois leur volume d’eau, ou 10 min sous pression. Le trempage est facultatif. Si le plat contient du riz, ne l’ajoutez que lorsqu’ils sont presque tendres.
  en: Allow 35 to 45 min in 3 times their volume of water, or 10 min under pressure. Soaking is optional. If the dish has rice in it, add that only when they are nearly tender.

split_peas_cook:
  questions:
    - Comment cuire les pois cassés ?
    - How long to cook split peas?
  fr: Rincez-les et laissez-les frémir 45 à 60 min dans 3 fois leur volume d’eau. Remuez vers la fin, car ils attachent en fondant.
  en: Rinse them and simmer for 45 to 60 min in 3 times their volume of water. Stir towards the end, as they catch once they break down.

broad_beans_cook:
  questions:
    - Comment cuire les fèves ?
    - How long to cook fava beans?
  fr: Sèches, elles trempent une nuit, puis cuisent 45 à 60 min si elles sont décortiquées et environ 2 h avec leur peau. Fraîches, elles sont tendres en 10 min. Les personnes qui ont un déficit en G6PD ne doivent pas en manger.
  en: Dried ones soak overnight, then take 45 to 60 min if skinned and about 2 h in their skins. Fresh ones are tender in 10 min. People with G6PD deficiency must not eat them.

beans_tinned:
  questions:
    - Do I rinse tinned beans?
    - Rincer les pois chiches en boîte
    - How long to cook tinned beans?
  fr: "Égouttez-les et rincez-les : cela retire une partie du sel. Ils sont déjà cuits, alors ajoutez-les en fin de cuisson, juste le temps qu’ils soient bien chauds."
  en: Drain and rinse them, which removes some of the salt. They are already cooked, so add them near the end, just long enough to get piping hot.

peanuts_boil:
  questions:
    - How long to boil groundnuts?
    - Faire bouillir des arachides fraîches
  fr: Lavez bien les coques, écartez celles qui sont moisies et faites bouillir à l’eau salée 45 à 90 min, jusqu’à ce que les graines soient tendres. Gardez le reste au frigo, 3 jours au plus.
  en: Wash the shells well, discard any mouldy ones and boil in salted water for 45 to 90 min, until the kernels are tender. Keep what is left in the fridge for 3 days at most.

safou_cook:
  questions:
    - Soften safou
    - Griller les safous
    - Temps de cuisson des safous
  fr: Couvrez-les d’eau très chaude, hors du feu, 5 à 10 min, ou tournez-les quelques minutes sur la braise. Ils sont prêts quand la chair cède sous le doigt. Salez, et laissez le noyau.
  en: Cover them with very hot water, off the heat, for 5 to 10 min, or turn them over embers for a few minutes. They are ready when the flesh gives under a finger. Add salt, and leave the stone.

cabbage_cook:
  questions:
    - My cabbage is watery
    - How do I fry cabbage?
    - Mon chou est trop mou
  fr: Émincez-le, égouttez-le bien et faites-le sauter 5 à 8 min à feu vif, sans eau ni couvercle. Salez à la fin, car le sel lui fait rendre son eau.
  en: Shred it, drain it well and fry it on high heat for 5 to 8 min, with no water and no lid. Salt at the end, as salt draws its water out.

artichoke_prepare:
  questions:
    - Comment préparer les artichauts ?
    - Artichokes turn brown
    - Nettoyer les cardes
    - Nettoyer les cardons
    - How long to cook artichokes?
  fr: Avec des gants, ôtez les parties dures, le foin ou les fils, et plongez chaque morceau dans de l’eau citronnée pour qu’il ne noircisse pas. Comptez 25 à 40 min de cuisson pour les artichauts et environ 1 h pour les cardons.
  en: Wearing gloves, trim off the tough parts and the choke or strings, and drop each piece into lemon water so that it does not darken. Allow 25 to 40 min for artichokes and about 1 h for cardoons.

garden_eggs_cook:
  questions:
    - Comment cuire les aubergines africaines ?
    - Garden eggs are bitter
    - How long to boil garden eggs?
  fr: Ôtez les queues et faites-les bouillir 15 à 20 min, jusqu’à ce qu’elles s’écrasent. Une pointe d’amertume est normale. Pour l’adoucir, jetez l’eau et retirez la peau et les graines.
  en: Remove the stalks and boil them for 15 to 20 min, until they crush easily. A little bitterness is normal. To soften it, discard the water and remove the skin and seeds.

mushrooms_cook:
  questions:
    - How do I cook mushrooms?
    - Nettoyer les champignons
    - Tremper les champignons séchés
    - Les champignons secs trempent
  fr: Rincez vite les champignons du commerce, séchez-les et saisissez-les 8 à 10 min à feu vif, sans les serrer. Séchés, ils trempent d’abord 30 min dans l’eau chaude ; sortez-les en laissant le sable au fond, puis cuisez-les bien.
  en: Rinse shop-bought mushrooms quickly, dry them and fry on high heat for 8 to 10 min, without crowding. Dried ones first soak in hot water for 30 min; lift them out, leaving the grit behind, then cook them well.

broccoli_cook:
  questions:
    - Comment cuire le brocoli ?
    - How long to cook cauliflower?
    - How long to cook broccoli?
  fr: En bouquets, comptez 4 à 5 min pour le brocoli et 8 à 10 min pour le chou-fleur, à l’eau bouillante ou à la vapeur. Le pied se mange aussi, pelé et tranché.
  en: In florets, allow 4 to 5 min for broccoli and 8 to 10 min for cauliflower, boiled or steamed. The stalk is good too, peeled and sliced.

vegetables_frozen:
  questions:
    - How do I cook frozen vegetables?
    - Cuire des épinards surgelés
    - How do I cook frozen okra?
    - Cuire des petits pois surgelés
  fr: Versez-les encore gelés dans la marmite et cuisez-les 5 à 8 min après la reprise de l’ébullition, avec moins d’eau que d’habitude. Même surgelées, les feuilles de manioc et de taro gardent leur longue cuisson.
  en: Tip them into the pot still frozen and cook for 5 to 8 min once it is bubbling again, with less water than usual. Cassava leaves and taro leaves still need their long cooking, even from frozen.

pumpkin_leaves_prepare:
  questions:
    - How do I prepare pumpkin leaves?
    - Strip the strings off muboora
    - Enlever les fils des tiges
  fr: "Cassez le bout de la tige et tirez vers la feuille : les fils viennent avec. Lavez dans plusieurs eaux, émincez et cuisez 5 à 10 min. Les jeunes feuilles sont les plus tendres."
  en: "Snap the end of the stalk and pull towards the leaf: the strings come away with it. Wash in several changes of water, shred and cook for 5 to 10 min. Young leaves are the most tender."

taro_leaves_cook:
  questions:
    - How long to cook kontomire?
    - Comment cuire les feuilles de taro ?
  fr: "Faites-les cuire au moins 30 min, lavées et sans leurs grosses nervures. Mal cuites, elles irritent la bouche et la gorge : ne les goûtez pas avant, et prolongez si elles piquent encore."
  en: "Cook them for at least 30 min, washed and with the thick ribs removed. Undercooked, they irritate the mouth and throat: don’t taste them sooner, and carry on if they still prickle."

greens_grit:
  questions:
    - Get the grit out of leafy greens
    - Du sable dedans, comment bien laver ?
    - Wash greens before or after cutting?
    - Wash before or after it is shredded?
    - Sand in my spinach
    - Laver les feuilles avant de les couper
  fr: Lavez avant de couper, dans une grande bassine d’eau potable. Agitez, laissez le sable tomber, puis sortez le tout à la main au lieu de verser. Recommencez jusqu’à ce que le fond reste propre.
  en: Wash before cutting, in a large bowl of drinking water. Swish, let the grit sink, then lift everything out by hand instead of pouring. Repeat until the bottom of the bowl stays clean.

cassava_fry:
  questions:
    - How to fry cassava
    - Frites de manioc
    - Cassava chips in the air fryer
    - Griller le manioc
  fr: Prenez du manioc doux, épluchez-le et faites-le d’abord bouillir au moins 20 min. Jetez l’eau, ôtez la fibre centrale et séchez les bâtonnets. Dorez-les ensuite dans l’huile à 180 °C, ou huilés, au four ou sur la braise.
  en: Use sweet cassava, peel it and boil it first for at least 20 min. Discard the water, remove the woody core and dry the sticks. Then brown them in oil at 180 °C, or oiled, in the oven or over embers.

potatoes_roast:
  questions:
    - Crispy roast potatoes
    - Pommes de terre au four
    - How long to roast potatoes?
    - Pommes de terre sautées
  fr: Précuisez les morceaux 8 min à l’eau, égouttez-les et secouez-les. Enrobez-les d’huile et rôtissez-les 40 min à 200 °C, ou dorez-les 15 min à la poêle, sans les serrer.
  en: Parboil the pieces for 8 min, drain and shake them. Coat them in oil and roast for 40 min at 200 °C, or brown them in a pan for 15 min, without crowding.

onions_crisp:
  questions:
    - Oignons frits croustillants
    - How do I get onions crisp, not soggy?
  fr: "Tranchez-les très fin, épongez-les et faites-les frire à feu moyen, 10 à 15 min, par petites quantités. Sortez-les blonds et étalez-les sur du papier : ils durcissent en refroidissant. Salez après."
  en: "Slice them very thinly, pat dry and fry small batches on medium heat for 10 to 15 min. Lift them out when golden and spread them on paper: they crisp as they cool. Salt afterwards."

matoke_steam:
  questions:
    - How do I steam matoke?
    - Temps de cuisson des bananes vertes
  fr: Enveloppées de feuilles, au-dessus de l’eau, les bananes épluchées cuisent en 60 à 90 min ; écrasez-les ensuite dans le paquet. En sauce ou à l’eau, 25 à 30 min suffisent. Surveillez le niveau d’eau.
  en: Wrapped in leaves above the water, the peeled bananas take 60 to 90 min; then mash them in the parcel. In a stew or boiled, 25 to 30 min is enough. Keep an eye on the water level.

prickly_pear_peel:
  questions:
    - Éplucher les figues de barbarie
    - How do I peel prickly pears?
  fr: Avec des gants épais, rincez le fruit, puis tenez-le à la fourchette. Coupez les deux bouts, fendez la peau en long et déroulez-la avec le couteau.
  en: Wearing thick gloves, rinse the fruit, then hold it with a fork. Cut off both ends, slit the skin lengthways and roll it back with the knife.

egusi_shell:
  questions:
    - Décortiquer les graines de courge
    - How do I shell egusi?
    - Décortiquer l’égousi
  fr: "Humectez les graines et laissez-les 15 min dans un linge : la coque s’assouplit. Tordez-la entre les pouces pour sortir l’intérieur. Faites bien sécher avant de moudre ou de ranger."
  en: Dampen the seeds and leave them in a cloth for 15 min to make the shells pliable. Twist each between your thumbs to free the kernel. Dry them well before grinding or storing.

peanuts_skin:
  questions:
    - Enlever la peau des arachides
    - How do I peel groundnuts?
  fr: Grillez-les, laissez-les tiédir, puis frottez-les dans un torchon. Dehors, secouez-les sur un plateau pour que les peaux s’envolent.
  en: Roast them, let them cool a little, then rub them in a tea towel. Outdoors, toss them on a tray so that the skins blow away.

moin_moin_oven:
  questions:
    - Moi moi in the oven
    - Cuire le koki au four
  fr: "Versez la pâte dans des ramequins huilés, couvrez de papier aluminium et posez-les dans un plat à moitié rempli d’eau bouillante. Comptez 50 à 60 min à 180 °C, davantage pour un grand format : la lame doit ressortir propre."
  en: "Pour the batter into oiled ramekins, cover with foil and stand them in a dish half full of boiling water. Allow 50 to 60 min at 180 °C, longer for a large one: a knife should come out clean."

okra_cut:
  questions:
    - Comment couper le gombo ?
    - Should I grate okra?
    - Can I blend okra?
  fr: Lavez-le entier, séchez-le et ôtez la queue. Râpé, pilé ou brièvement mixé, il file beaucoup ; en grosses rondelles ou entier, il file peu.
  en: Wash it whole, dry it and trim the stalk. Grated, pounded or briefly blended, it draws a lot; thickly sliced or whole, it draws little.

coconut_flesh:
  questions:
    - Comment râper le coco ?
    - Get coconut out of the shell
    - How do I grate coconut?
    - Décoller la chair du coco
  fr: "Passez les moitiés 10 à 15 min au four à 180 °C : la chair se décolle avec une cuillère solide. Pelez la peau brune si vous la voulez bien blanche, puis râpez ou mixez par à-coups."
  en: Put the halves in the oven at 180 °C for 10 to 15 min, and the flesh prises away with a sturdy spoon. Peel off the brown skin if you want it pure white, then grate it or pulse it in a blender.
