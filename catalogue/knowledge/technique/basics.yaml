egg_poach:
  questions:
    - Pocher un œuf
    - How do I poach an egg?
  fr: Cassez un œuf très frais dans une tasse et glissez-le dans de l’eau frémissante, avec un trait de vinaigre. Sortez-le après 3 à 4 min.
  en: Crack a very fresh egg into a cup and slide it into barely simmering water with a dash of vinegar. Lift it out after 3 to 4 min.

egg_scramble:
  questions:
    - Réussir les œufs brouillés
    - How do I scramble eggs?
  fr: Versez les œufs battus dans une poêle graissée, à feu doux, et remuez sans cesse. Retirez dès qu’ils sont pris.
  en: Pour the beaten eggs into a greased pan on low heat and stir constantly. Take them off as soon as they are set.

egg_fry:
  questions:
    - Réussir un œuf au plat
    - How do I fry an egg?
  fr: Cassez-le dans un peu d’huile à feu moyen et cuisez 3 min. Couvrez pour que le dessus prenne.
  en: Crack it into a little oil on medium heat and cook for 3 min. Cover the pan to set the top.

fish_scale:
  questions:
    - Écailler un poisson
    - How do I descale fish?
    - Remove fish scales
    - How do I scale a fish?
    - Écailler sans en mettre partout
    - On écaille dans quel sens ?
  fr: Tenez-le par la queue et grattez vers la tête avec le dos d’un couteau ou une cuillère, dans une bassine d’eau. Rincez, puis lavez l’évier.
  en: Hold it by the tail and scrape towards the head with the back of a knife or a spoon, in a basin of water. Rinse, then wash the sink.

steak_cook:
  questions:
    - Comment cuire un steak ?
    - How long to cook steak?
  fr: Séchez-le, salez et saisissez-le dans une poêle très chaude, 3 à 4 min par face pour 2 cm. Visez au moins 63 °C à cœur, puis laissez reposer 3 min.
  en: Pat it dry, salt it and sear in a very hot pan, 3 to 4 min a side for 2 cm. Aim for at least 63 °C inside, then rest it for 3 min.

meat_rest:
  questions:
    - Laisser reposer la viande
    - Should I rest meat?
  fr: "Laissez-la reposer sous un couvercle, 5 min pour une grillade et 15 min pour un rôti : elle perdra moins de jus."
  en: "Rest it loosely covered, 5 min for a grilled piece and 15 min for a roast: it will lose less juice."

meat_slice:
  questions:
    - Comment couper la viande finement ?
    - How do I slice meat?
    - Slice against the grain
    - Dans le sens des fibres ou contre ?
  fr: Raffermissez-la 30 min au congélateur, puis tranchez en travers des fibres avec un couteau bien aiguisé.
  en: Firm it up in the freezer for 30 min, then slice across the grain with a sharp knife.

lamb_roast:
  questions:
    - Combien de temps pour un gigot au four ?
    - How long to roast lamb?
    - Combien de temps pour le mouton au four ?
  fr: À 180 °C, comptez environ 50 min par kilo. Pour une viande qui se détache, cuisez couvert 3 à 4 h à 160 °C.
  en: At 180 °C, allow about 50 min a kilo. For meat that pulls apart, cook it covered for 3 to 4 h at 160 °C.

mussels_clean:
  questions:
    - Nettoyer les moules
    - Clean clams
    - Clean periwinkles
  fr: Brossez les coquilles et laissez dégorger 30 min dans l’eau salée. Jetez celles qui sont cassées ou sentent mauvais, et les moules restées fermées après cuisson.
  en: Scrub the shells and leave them in salted water for 30 min. Discard any that are broken or smell bad, and mussels that stay shut after cooking.

coating_sticks:
  questions:
    - La panure se détache
    - Coating falls off
    - Comment paner ?
  fr: Séchez l’aliment, farinez-le, mouillez-le, puis pressez-le dans la chapelure. Laissez reposer 15 min au frais et ne le retournez qu’une fois.
  en: Dry the food, flour it, wet it, then press it into breadcrumbs. Chill for 15 min and turn it only once.

cornflour_use:
  questions:
    - Comment utiliser la maïzena ?
    - Thicken with cornflour
  fr: Délayez 1 cuillère à soupe dans 2 d’eau froide, versez dans la sauce frémissante et remuez 2 min.
  en: Mix 1 tablespoon with 2 of cold water, pour it into the simmering sauce and stir for 2 min.

roux_make:
  questions:
    - C’est quoi un roux ?
    - How do I make a roux?
  fr: "C’est autant de farine que de matière grasse, remuées 2 min à feu doux. Versez ensuite le liquide peu à peu en fouettant : la sauce épaissit."
  en: It is equal parts flour and fat, stirred on low heat for 2 min. Then whisk in the liquid gradually, and the sauce thickens.

onions_sweat:
  questions:
    - Faire suer les oignons
    - What does sweat the onions mean?
  fr: C’est les cuire à feu doux dans un peu d’huile, 8 à 10 min, jusqu’à ce qu’ils soient tendres et translucides, sans les colorer.
  en: It means cooking them gently in a little oil for 8 to 10 min, until soft and translucent, without browning.

zest_citrus:
  questions:
    - Zester un citron
    - How do I zest a lemon?
  fr: "Lavez le fruit et râpez seulement la peau colorée : le blanc dessous est amer."
  en: "Wash the fruit and grate only the coloured skin: the white pith beneath is bitter."

chilli_deseed:
  questions:
    - Épépiner un piment
    - How do I cut scotch bonnet?
    - Deseed a chilli
  fr: Mettez des gants, fendez-le et grattez les graines et les parties blanches, les plus fortes. Lavez ensuite planche et mains au savon, sans toucher vos yeux.
  en: Wear gloves, split it and scrape out the seeds and white ribs, the hottest part. Then wash the board and your hands with soap, without touching your eyes.

mash_smooth:
  questions:
    - Purée de pommes de terre collante
    - Lumps in mashed potatoes
    - How do I make mashed potatoes?
  fr: Cuisez les pommes de terre à cœur, égouttez bien et écrasez-les chaudes, à la main. Le mixeur les rend collantes.
  en: Cook the potatoes right through, drain well and mash them hot, by hand. A blender makes them gluey.

beetroot_cook:
  questions:
    - Comment cuire la betterave ?
    - How long to boil beetroot?
  fr: Faites-la bouillir entière, avec la peau, 40 à 60 min. La peau glisse ensuite sous l’eau froide.
  en: Boil it whole, in its skin, for 40 to 60 min. The skin then slips off under cold water.

oven_preheat:
  questions:
    - Faut-il préchauffer le four ?
    - Should I preheat the oven?
  fr: "Préchauffez pour le pain, les gâteaux et les pâtes : comptez 10 à 15 min. Un plat qui mijote longtemps peut s’en passer."
  en: "Preheat for bread, cakes and pastry: allow 10 to 15 min. A long-cooked casserole can do without."

popcorn_make:
  questions:
    - Réussir le pop corn
    - How do I pop popcorn?
  fr: Couvrez le fond d’une marmite huilée d’une seule couche de maïs à éclater. Fermez, secouez à feu moyen et retirez quand les bruits s’espacent.
  en: Cover the base of an oiled pot with one layer of popping corn. Put the lid on, shake over medium heat and stop when the pops slow down.

vegetables_roast:
  questions:
    - Rôtir des légumes
    - Roast vegetables are soggy
    - Légumes au four
  fr: Séchez-les, huilez-les légèrement et étalez-les en une seule couche, bien espacés. Cuisez 25 à 35 min à 220 °C, en retournant une fois.
  en: Dry them, oil them lightly and spread them in a single layer with space between. Roast for 25 to 35 min at 220 °C, turning once.

avocado_cut:
  questions:
    - Couper un avocat
    - How do I peel an avocado?
  fr: Coupez autour du noyau, sur une planche, et tournez les moitiés. Sortez le noyau et la chair à la cuillère, jamais avec la pointe du couteau.
  en: Cut around the stone, on a board, and twist the halves apart. Scoop out the stone and flesh with a spoon, never the tip of a knife.

pomegranate_open:
  questions:
    - Ouvrir une grenade
    - How do I peel a pomegranate?
    - Égrener une grenade
  fr: "Incisez l’écorce en quartiers, puis égrenez dans un bol d’eau : les grains coulent et les peaux flottent."
  en: "Score the rind into quarters, then break it apart in a bowl of water: the seeds sink and the pith floats."

dressing_make:
  questions:
    - Réussir une vinaigrette
    - Salad dressing ratio
  fr: Dissolvez le sel dans 1 cuillère de vinaigre ou de citron, puis fouettez avec 3 d’huile. Versez juste avant de servir.
  en: Dissolve the salt in 1 spoon of vinegar or lemon, then whisk in 3 of oil. Pour it on just before serving.

leaves_dry:
  questions:
    - Comment sécher les feuilles ?
    - How do I dry herbs?
    - Sécher le piment
    - How to dry chillies
  fr: Lavez, épongez et étalez en couche fine dans un endroit chaud et aéré, sous un voile. Rangez en bocal seulement quand tout est cassant.
  en: Wash, pat dry and spread thinly somewhere warm and airy, under a net. Put in a jar only once everything is brittle.

tofu_fry:
  questions:
    - Frire le tofu
    - Crispy tofu
    - Frire le wagashi
  fr: Pressez-le 15 min dans un linge, puis dorez-le dans l’huile chaude 3 min par face, sans le remuer.
  en: Press it in a cloth for 15 min, then brown it in hot oil for 3 min a side, without moving it.

noodles_cook:
  questions:
    - Combien de temps cuire les nouilles ?
    - How long to cook noodles?
  fr: Comptez 3 min à l’eau bouillante pour des nouilles instantanées, 4 à 5 min pour les autres. Égouttez-les encore fermes si vous les faites sauter.
  en: Allow 3 min in boiling water for instant noodles and 4 to 5 min for others. Drain them while still firm if you will stir-fry them.

bambara_cook:
  questions:
    - Cuire le voandzou
    - How long to cook bambara beans?
  fr: Secs, faites-les tremper une nuit, puis bouillir environ 2 h, ou 40 min sous pression.
  en: If dried, soak them overnight, then boil for about 2 h, or 40 min under pressure.

coffee_roast:
  questions:
    - Torréfier le café
    - How do I roast coffee beans?
  fr: Remuez les grains verts dans une poêle sèche, à feu moyen, 10 à 15 min, jusqu’à ce qu’ils craquent et brunissent. Aérez, et laissez refroidir avant de moudre.
  en: Stir the green coffee in a dry pan on medium heat for 10 to 15 min, until it crackles and browns. Air the room, and cool before grinding.

heat_levels:
  questions:
    - C’est quoi feu moyen ?
    - What does medium heat mean?
    - What is low heat?
  fr: À feu doux, le liquide frémit à peine ; à feu moyen, il fait des bulles régulières et l’huile grésille sans fumer ; à feu vif, il bout fort.
  en: On low heat a liquid barely trembles; on medium it bubbles steadily and oil sizzles without smoking; on high it boils hard.

marinade_make:
  questions:
    - Comment faire une marinade ?
    - How to make a marinade
    - Comment faire une marinade pour la viande ?
  fr: Mixez oignon, ail, gingembre et herbes avec un peu d’huile et de citron. Salez. Entaillez les morceaux, enrobez-les bien et laissez-les reposer à couvert au frigo.
  en: Blend onion, garlic, ginger and herbs with a little oil and lemon. Add salt. Score the pieces, coat them well and leave them covered in the fridge.

garlic_paste_make:
  questions:
    - Comment faire la pâte d’ail et de gingembre ?
    - How to make ginger and garlic paste
  fr: Mixez autant d’ail que de gingembre, épluchés, avec juste assez d’eau. Congelez en petites portions ce qui ne sert pas dans les 3 jours.
  en: Blend equal weights of peeled garlic and ginger with just enough water. Freeze in small portions whatever you won’t use within 3 days.
