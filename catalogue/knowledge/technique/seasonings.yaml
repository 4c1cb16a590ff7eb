cube_timing:
  questions:
    - Quand mettre le cube ?
    - How do I use stock cubes?
  fr: "Émiettez-le dans le liquide chaud en début de cuisson, pour qu’il parfume tout le plat. Il est très salé : ne resalez qu’à la fin, après avoir goûté."
  en: Crumble it into the hot liquid early on, so that it flavours the whole dish. It is very salty, so add salt only at the end, after tasting.

spices_timing:
  questions:
    - When do I add spices?
    - Quand mettre les épices ?
    - When do I add curry powder?
    - Add it at the start or the end?
    - Au début ou à la fin de la cuisson ?
  fr: Les épices entières vont au début, dans l’huile. Les moulues suivent les oignons et reviennent 1 min avant le liquide. Gardez les herbes fraîches et les parfums délicats pour la fin.
  en: Whole spices go into the oil at the start. Ground ones follow the onions and fry for 1 min before the liquid. Keep fresh herbs and delicate flavours for the end.

garlic_timing:
  questions:
    - Quand mettre l’ail ?
    - Onion or garlic first?
    - L’oignon ou l’ail en premier ?
    - Onions or tomatoes first?
    - When do I add ginger?
  fr: L’oignon d’abord, 5 à 8 min. L’ail et le gingembre viennent ensuite, 1 min seulement, car ils brûlent vite. La tomate entre en dernier.
  en: Onion first, for 5 to 8 min. Garlic and ginger come next, for only 1 min, as they burn quickly. Tomato goes in last.

crayfish_use:
  questions:
    - When do I add crayfish?
    - How do I grind crayfish?
    - Comment utiliser les crevettes séchées ?
    - Clean crayfish
  fr: Triez les crevettes séchées, passez-les 2 min à la poêle sèche, puis moulez-les une fois froides. Ajoutez 1 à 2 cuillères à soupe par marmite, 10 à 15 min avant la fin, et salez après.
  en: Pick over the crayfish, warm it in a dry pan for 2 min, then grind it once cool. Add 1 to 2 tablespoons a pot, 10 to 15 min before the end, and salt afterwards.

palm_oil_use:
  questions:
    - When do I add palm oil?
    - Faut-il chauffer l’huile de palme ?
    - Comment utiliser l’huile rouge ?
  fr: Pour une sauce revenue, chauffez-la doucement 1 à 2 min, sans la faire fumer, puis ajoutez l’oignon. Pour une soupe, versez-la dans le liquide et laissez cuire 10 à 15 min, le temps qu’elle perde son goût cru.
  en: For a fried sauce, warm it gently for 1 to 2 min, without letting it smoke, then add the onion. For a soup, pour it into the liquid and cook for 10 to 15 min, until the raw taste has gone.

palm_sauce_done:
  questions:
    - How do I know banga soup is ready?
    - Ma sauce graine est trop liquide
    - How long to cook palm nut soup?
    - L’huile de la sauce graine ne remonte pas
  fr: "Laissez bouillir le jus à découvert 45 à 60 min. La sauce est prête quand elle nappe la cuillère et qu’une huile rouge perle en surface. Trop claire, elle doit seulement réduire : sortez les morceaux fragiles en attendant."
  en: "Let the extract boil uncovered for 45 to 60 min. The soup is ready when it coats a spoon and red oil gathers on top. If it is thin, it only needs reducing: lift out any delicate pieces meanwhile."

thicken_cocoyam:
  questions:
    - Thicken soup with cocoyam
    - Épaissir la sauce avec de l’igname
    - Cocoyam paste is not dissolving
  fr: Faites bouillir le tubercule 25 à 30 min, jusqu’à ce qu’il soit très tendre, puis pilez-le en pâte lisse. Déposez-la par petites cuillerées dans la sauce bouillante et laissez fondre. Retirez ce qui reste si l’épaisseur vous convient.
  en: Boil the tuber for 25 to 30 min, until very soft, then pound it to a smooth paste. Drop small spoonfuls into the boiling soup and let them dissolve. Lift out what is left once it is thick enough.

seed_thickeners:
  questions:
    - How do I use achi?
    - How do I use ofor?
    - Épaissir avec de l’ofor
  fr: "Comptez environ 1 cuillère à soupe de poudre pour une marmite familiale. Délayez-la dans un peu d’huile, versez dans la sauce frémissante et cuisez 10 min. Attendez avant d’en remettre : elle épaissit lentement."
  en: Allow about 1 tablespoon of powder for a family pot. Mix it with a little oil, stir it into the simmering soup and cook for 10 min. Wait before adding more, as it thickens slowly.

pepper_base_reduce:
  questions:
    - My pepper mix is too watery
    - Blended tomatoes are watery
    - Faire bouillir la tomate mixée avant de la frire
  fr: "Faites bouillir le mélange seul, à découvert, 15 à 25 min, jusqu’à obtenir une purée : il reviendra plus vite et sautera moins. La prochaine fois, mixez sans eau, en mettant les tomates au fond du bol."
  en: "Boil the blend on its own, uncovered, for 15 to 25 min, until it is a purée: it will fry faster and spit less. Next time, blend without water, with the tomatoes at the bottom of the jug."

stock_use:
  questions:
    - Can I use the meat stock for the rice?
    - Cuire le riz dans le bouillon
    - Utiliser l’eau de cuisson de la viande
  fr: "Filtrez le bouillon et utilisez-le à la place de l’eau, volume pour volume. Il est déjà assaisonné, alors goûtez avant de saler."
  en: "Strain the stock and use it in place of water, measure for measure. It is already seasoned, so taste before adding salt."

chilli_powder_make:
  questions:
    - Comment faire du piment en poudre ?
    - Grind dried chillies
  fr: Prenez des piments secs, cassants et sans moisissure, ôtez les queues et moulez-les dans un bol bien sec. Attendez 2 min avant d’ouvrir, car la poussière brûle les yeux. Portez des gants et rangez en bocal.
  en: Use brittle, mould-free dried chillies, remove the stalks and grind them in a very dry jug. Wait 2 min before opening, as the dust stings the eyes. Wear gloves and keep it in a jar.

pickles_quick:
  questions:
    - How do I make pickled onions?
    - Faire des pickles
    - Légumes au vinaigre
  fr: Faites bouillir 1 verre de vinaigre, 1 verre d’eau et 1 cuillère à café de sel, puis versez sur les légumes émincés, dans un bocal propre. C’est prêt en 1 h. Gardez-les au frigo, 2 semaines au plus.
  en: Boil 1 glass of vinegar with 1 glass of water and 1 teaspoon of salt, then pour it over the sliced vegetables in a clean jar. They are ready in 1 h. Keep them in the fridge for 2 weeks at most.

juice_strain:
  questions:
    - How do I strain juice?
    - Comment filtrer le jus ?
    - Dépôt au fond du jus
    - Ça dépose au fond de la bouteille
    - Sediment in my drink
    - Strain ginger juice
    - Filtrer le jus de gingembre
  fr: "Passez-le d’abord à la passoire, puis à travers un linge fin ébouillanté. Un dépôt de pulpe ou d’amidon est normal dans un jus frais : secouez, ou laissez reposer au frigo et transvasez doucement."
  en: "Pass it through a sieve first, then through a thin, scalded cloth. A sediment of pulp or starch is normal in a fresh drink: shake it, or let it settle in the fridge and pour it off gently."

baobab_mix:
  questions:
    - Mon jus de baobab a des grumeaux
    - Tremper le pain de singe
    - Dissolve baobab pulp
  fr: Laissez tremper les morceaux 2 h dans de l’eau potable, puis malaxez et filtrez pour ôter graines et fibres. La poudre se délaie d’abord en pâte avec un peu d’eau. Un coup de mixeur efface les derniers grumeaux.
  en: Soak the chunks in drinking water for 2 h, then work them loose and strain out the seeds and fibres. Mix the powder to a paste with a little water first. A quick blend removes the last lumps.

milk_powder_mix:
  questions:
    - Lumps in powdered milk
    - Délayer le lait en poudre
    - How do I mix powdered milk?
  fr: Faites d’abord une pâte lisse avec un peu d’eau potable tiède, puis ajoutez le reste en fouettant. Comptez environ 130 g de poudre pour 1 litre. Pour un lait infantile, suivez uniquement la boîte.
  en: First make a smooth paste with a little lukewarm drinking water, then whisk in the rest. Allow about 130 g of powder to make 1 litre. For infant formula, follow the tin and nothing else.

mint_tea_brew:
  questions:
    - Quand mettre la menthe dans le thé ?
    - Faut-il faire bouillir la menthe ?
    - How long to steep tea?
    - Combien de temps infuser le thé ?
  fr: Laissez infuser le thé 3 à 5 min, puis ajoutez la menthe hors du feu, bien immergée. Si elle bout, elle noircit et devient amère.
  en: Steep the tea for 3 to 5 min, then add any mint off the heat, pushed under the surface. If it boils, it darkens and turns bitter.
