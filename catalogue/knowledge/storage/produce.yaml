keep_produce_no_fridge:
  questions:
    - Garder les légumes sans frigo
    - Keep vegetables fresh without a fridge
    - Keep leafy greens without a fridge
    - Stop it yellowing without a fridge
    - Conserver les fruits sans frigo
  fr: Gardez-les à l’ombre, non lavés, en une seule couche dans un panier aéré. Les feuilles tiennent 1 à 2 jours, tiges dans l’eau, sous un linge humide. Par temps sec, un canari posé dans un plus grand, avec du sable mouillé entre les deux, fait gagner plusieurs jours.
  en: Keep them in the shade, unwashed, in one layer in an airy basket. Greens last 1 to 2 days with their stems in water, under a damp cloth. In dry weather, one clay pot inside a larger one, with wet sand between them, adds several days.

keep_eggs_no_fridge:
  questions:
    - Keep eggs without a fridge
    - Conserver les œufs sans frigo
    - How long do eggs last without a fridge?
  fr: Des œufs propres, non lavés et jamais réfrigérés tiennent environ 1 semaine par forte chaleur, et 2 à 3 dans une pièce fraîche. Ceux qui ont été vendus ou gardés au froid doivent y rester. Cassez-les à part et cuisez-les bien.
  en: Clean, unwashed eggs that were never chilled keep for about 1 week in hot weather, and 2 to 3 in a cool room. Eggs that were sold or kept cold must stay cold. Crack them separately and cook them well.

keep_out_of_fridge:
  questions:
    - Les tubercules au frigo ou dehors ?
    - Conserver les tubercules
    - Store tubers
    - Which vegetables should not go in the fridge?
    - Quels fruits ne pas mettre au frigo ?
  fr: Laissez hors du frigo l’igname, les patates, les oignons, l’ail, le pain, le miel et les fruits qui doivent mûrir. Gardez-les au sec, à l’ombre et à l’air. Une fois coupés ou cuits, fruits et légumes vont au frigo.
  en: Leave yam, potatoes, onions, garlic, bread, honey and fruit that needs to ripen out of the fridge. Keep them dry, shaded and ventilated. Once cut or cooked, fruit and vegetables go in the fridge.

longest_keeping:
  questions:
    - Quels légumes tiennent quinze jours ?
    - Quels légumes se gardent longtemps ?
    - Lequel se gâte en premier ?
    - Which vegetables last longest?
    - What will go off first?
    - Will onions and yam survive a week?
  fr: Oignons, igname, patates, courge entière, chou et carottes tiennent 2 semaines ou plus. Cuisinez d’abord le poisson, la volaille et la viande hachée, sous 1 à 2 jours au frigo. Viennent ensuite les feuilles, le gombo, le manioc et les fruits mûrs, sous 3 jours.
  en: Onions, yam, potatoes, whole pumpkin, cabbage and carrots last 2 weeks or more. Use fish, poultry and mince first, within 1 to 2 days in the fridge. Next come greens, okra, cassava and ripe fruit, within 3 days.

slow_ripening:
  questions:
    - Slow down the ripening
    - Stop them ripening
    - Ralentir le mûrissement
    - Empêcher de mûrir
    - Stop bananas ripening
    - Ça mûrit trop, comment ralentir ?
  fr: Séparez les fruits les uns des autres et gardez-les à l’ombre, à l’air, hors de tout sachet. Dès qu’ils sont mûrs à votre goût, le frigo fait gagner 3 à 4 jours. Épluchez et congelez le surplus.
  en: Separate the fruits from one another and keep them shaded and aired, out of any bag. Once they are as ripe as you like, the fridge adds 3 to 4 days. Peel and freeze the surplus.

revive_greens:
  questions:
    - Revive wilted leaves
    - Can wilted ones be revived?
    - Limp carrots
    - Raviver des feuilles fanées
    - Récupérer une salade flétrie
  fr: Recoupez les tiges et plongez les légumes 15 à 30 min dans de l’eau potable bien froide. S’ils restent mous, mettez-les dans une sauce. Jetez ceux qui sont gluants ou sentent mauvais.
  en: Trim the stems and stand the vegetables in very cold drinking water for 15 to 30 min. If they stay limp, put them in a stew. Discard any that are slimy or smell bad.

onions_with_potatoes:
  questions:
    - Store onions and potatoes together
    - Ranger les pommes de terre avec les oignons
    - Onions next to the potatoes
    - Stop potatoes sprouting
    - Empêcher les pommes de terre de germer
  fr: "Rangez-les séparément : ensemble, ils germent et pourrissent plus vite. Les pommes de terre veulent du noir et de la fraîcheur, les oignons de l’air sec. Évitez le sac plastique pour les deux."
  en: "Store them apart: together, they sprout and rot sooner. Potatoes need somewhere dark and cool, onions need dry air. Avoid plastic bags for both."

keep_peeled_tubers:
  questions:
    - Peel potatoes the night before
    - Éplucher l’igname la veille
    - Épluché dans l’eau, ça tient combien de jours ?
    - Keep peeled potatoes
    - Keep peeled yam in water
    - Garder le manioc épluché dans l’eau
  fr: Épluchés, les tubercules tiennent 24 h au frigo, bien couverts d’eau froide. Jetez cette eau et rincez-les avant la cuisson. Pour plus longtemps, congelez l’igname et le manioc en morceaux.
  en: Peeled tubers keep for 24 hours in the fridge, well covered with cold water. Discard that water and rinse them before cooking. For longer, freeze yam and cassava in pieces.

keep_cut_vegetables:
  questions:
    - Chop vegetables the day before
    - Chop a week’s worth ahead
    - Couper les légumes à l’avance
    - Couper les oignons à l’avance
    - Keep cut vegetables
  fr: Coupés et bien secs, les légumes tiennent 3 jours au frigo en boîte fermée, et les oignons 5. Tomates et concombres se coupent plutôt le jour même. Pour toute la semaine, congelez en portions ceux qui seront cuits.
  en: Cut and well dried, vegetables keep for 3 days in a closed box in the fridge, and onions for 5. Tomatoes and cucumbers are best cut on the day. For a whole week, freeze in portions those that will be cooked.

keep_pounded_leaves:
  questions:
    - Keep pounded cassava leaves
    - Conserver les feuilles de manioc pilées
    - Keep washed bitterleaf
    - Conserver les feuilles pilées
  fr: Pilées ou lavées, les feuilles tiennent 2 jours au frigo, en boîte fermée. Au congélateur, en portions plates, comptez 3 mois. La congélation ne raccourcit pas leur cuisson.
  en: Pounded or washed leaves keep for 2 days in a closed box in the fridge. In the freezer, in flat portions, allow 3 months. Freezing does not shorten their cooking.

keep_dried_leaves:
  questions:
    - Store dried leaves
    - Conserver les feuilles séchées
    - Store dried hibiscus
    - Conserver les fleurs de bissap
    - Store dried okra
    - Conserver la poudre de baobab
    - Store moringa powder
  fr: Bien sèches, feuilles, fleurs et poudres se gardent 6 à 12 mois en bocal hermétique, à l’abri de la lumière. Servez-vous avec une main ou une cuillère sèche. Jetez-les si elles ramollissent ou sentent le moisi.
  en: Fully dry leaves, flowers and powders keep for 6 to 12 months in an airtight jar, away from light. Take them out with a dry hand or spoon. Discard them if they soften or smell musty.

keep_coconut:
  questions:
    - Keep half a coconut
    - Conserver la noix de coco
    - Conserver la noix de coco râpée
    - Freeze coconut
  fr: Ouverte ou fraîchement râpée, sa chair tient 4 jours au frigo et 6 mois au congélateur. Entière, la noix se garde 2 semaines à l’ombre. La coco râpée sèche tient plusieurs mois en bocal fermé.
  en: Opened or freshly grated, the flesh keeps for 4 days in the fridge and 6 months in the freezer. A whole nut keeps for 2 weeks in the shade. Desiccated coconut lasts for several months in a closed jar.

keep_peppers:
  questions:
    - Conserver les poivrons
    - Store garden eggs
    - Conserver les aubergines
    - Keep cucumber
    - Conserver les courgettes
    - Freeze bell peppers
  fr: Poivrons, aubergines, courgettes et concombres tiennent 5 à 7 jours dans le bas du frigo, secs et non lavés. Entamés, emballez-les et finissez-les sous 3 jours. Le poivron se congèle cru, en lanières.
  en: Sweet peppers, aubergines, courgettes and cucumbers keep for 5 to 7 days in the bottom of the fridge, dry and unwashed. Once cut, wrap them and use within 3 days. Sweet peppers freeze raw, in strips.

keep_pumpkin:
  questions:
    - Keep a cut pumpkin
    - Conserver la courge
    - Store butternut
    - Freeze pumpkin
  fr: Entière, avec sa queue, une courge tient 1 à 3 mois au sec et à l’ombre. Entamée, ôtez les graines, emballez-la et gardez-la 5 jours au frigo. En cubes, elle se congèle pour les soupes.
  en: Whole, with its stalk on, a pumpkin keeps for 1 to 3 months somewhere dry and shaded. Once cut, remove the seeds, wrap it and keep it for 5 days in the fridge. In cubes, it freezes for soups.

keep_maize:
  questions:
    - Keep fresh corn
    - Conserver les épis de maïs
    - Freeze corn on the cob
  fr: "Gardez les épis dans leurs feuilles, 2 jours au frigo : ils perdent vite leur sucre. Pour les congeler, blanchissez-les 7 min, refroidissez-les et emballez-les, pour 6 mois."
  en: "Keep the cobs in their husks for 2 days in the fridge: they soon lose their sweetness. To freeze them, blanch for 7 min, cool and wrap, for up to 6 months."

keep_mushrooms:
  questions:
    - Conserver les champignons
    - Store mushrooms
    - Freeze mushrooms
  fr: Frais, ils tiennent 3 à 5 jours au frigo, non lavés, dans un sac en papier. Faites-les revenir avant de les congeler. Jetez-les s’ils sont gluants.
  en: Fresh ones keep for 3 to 5 days in the fridge, unwashed, in a paper bag. Fry them before freezing. Discard them if they are slimy.

keep_apples_oranges:
  questions:
    - How long do oranges last?
    - Conserver les pommes
    - Conserver les mandarines
    - Store grapes
  fr: Oranges, mandarines et pommes tiennent environ 1 semaine à l’ombre et 3 au frigo. Le raisin va au frigo, non lavé, pour 1 semaine. Retirez vite tout fruit abîmé.
  en: Oranges, mandarins and apples keep for about 1 week in the shade and 3 in the fridge. Grapes go in the fridge, unwashed, for 1 week. Remove any spoiled fruit quickly.

keep_safou:
  questions:
    - Conserver les safous
    - Can I freeze safou?
  fr: Ils ramollissent en 2 à 3 jours. Gardez-les bien secs, à l’air et en une seule couche, jamais en sachet fermé. Pour plus longtemps, congelez-les entiers et cuisez-les sans décongeler.
  en: They soften in 2 to 3 days. Keep them dry, aired and in one layer, never in a closed bag. For longer, freeze them whole and cook them from frozen.
