rice_uneven:
  questions:
    - My jollof is burnt at the bottom and hard on top
    - The bottom is burning and the top is still hard
    - Riz brûlé au fond et pas cuit dessus
    - Top is hard and the bottom is catching
    - Riz mou dessous et dur dessus
    - Riz cuit en bas mais pas en haut
  fr: Transvasez sans gratter dans une autre marmite, les grains durs au fond. Aspergez d’un peu d’eau chaude, fermez avec du papier aluminium sous le couvercle et laissez 10 à 15 min à feu très doux. Le feu était trop fort, ou la vapeur s’échappait.
  en: Move it to another pot without scraping, with the hard grains at the bottom. Sprinkle with a little hot water, seal with foil under the lid and leave on very low heat for 10 to 15 min. The heat was too high, or steam was escaping.

rice_sour:
  questions:
    - Jollof rice tastes sour
    - Mon riz est trop acide
    - Too much tomato in my jollof
  fr: "S’il vient d’être cuit, la tomate n’a pas assez frit. Mélangez-y des oignons bien fondus et une pincée de sucre, puis couvrez 10 min à feu très doux. Un riz devenu aigre en attendant a tourné : jetez-le."
  en: "If it is freshly cooked, the tomato was not fried for long enough. Fold in well-softened onions and a pinch of sugar, then cover for 10 min on very low heat. Rice that went sour while standing has spoiled: throw it away."

rice_oily:
  questions:
    - Mon riz est trop huileux
    - Too much oil in my jollof
  fr: Penchez la marmite et retirez l’huile à la cuillère, puis servez par le dessus. Vous pouvez aussi y mélanger du riz nature tout juste cuit.
  en: Tilt the pot and spoon off the oil, then serve from the top. You can also fold in some freshly cooked plain rice.

rice_bland:
  questions:
    - My jollof has no taste
    - Mon riz est fade
  fr: "Faites revenir à part un peu d’oignon, de concentré de tomate, d’épices et de sel. Mélangez au riz à la fourchette et couvrez 5 min à feu doux. La prochaine fois, goûtez la sauce avant d’y verser le riz : elle doit être bien relevée."
  en: "Fry a little onion, tomato paste, spice and salt separately. Fork it through the rice and cover for 5 min on low heat. Next time, taste the sauce before the rice goes in: it should be boldly seasoned."

swallow_raw:
  questions:
    - My ugali tastes raw
    - Sadza is half raw
    - Mon foufou a un goût de cru
    - Raw swallow
  fr: Ajoutez un peu d’eau bouillante, couvrez et laissez encore 10 min à feu doux. Travaillez ensuite la pâte avec force. Recommencez tant qu’elle sent la farine crue.
  en: Add a little boiling water, cover and give it another 10 min on low heat. Then work it hard with the spoon. Repeat for as long as it smells of raw flour.

porridge_thick:
  questions:
    - Ma bouillie est trop épaisse
    - Porridge sets when it cools
    - It is like cement when it cools
  fr: "Fouettez-y de l’eau chaude ou du lait, peu à peu, à feu doux. Arrêtez quand elle est un peu plus fluide que vous ne la voulez : elle épaissit en refroidissant."
  en: Whisk in hot water or milk gradually, on low heat. Stop when it is a little thinner than you want it, as it thickens on cooling.

pottage_thicken:
  questions:
    - My yam porridge is watery
    - My beans porridge is watery
    - Mes haricots sont trop liquides
    - Ragoût d’igname trop liquide
  fr: "Écrasez une louche du plat contre la paroi, mélangez et laissez réduire à découvert. Attendez ensuite 10 min hors du feu : il épaissit beaucoup en reposant."
  en: "Crush a ladleful against the side of the pot, stir it in and let it reduce uncovered. Then wait 10 min off the heat: it thickens a lot as it stands."

moin_moin_hard:
  questions:
    - My moi moi is too hard
    - Mon koki est trop dur
    - Moi moi is dry
    - Fluffy moi moi
  fr: La pâte manquait d’eau ou d’huile. Réchauffez-le à la vapeur et servez-le avec une sauce. La prochaine fois, mixez très fin et détendez la pâte à l’eau tiède, jusqu’à ce qu’elle coule en nappant la cuillère.
  en: The batter was short of water or oil. Reheat it over steam and serve it with a sauce. Next time, blend very finely and loosen the batter with warm water until it pours but coats a spoon.

tuber_hard:
  questions:
    - Mon manioc reste dur
    - My yam is still hard
    - Les macabos restent durs
    - Potatoes are still hard in the stew
    - Cassava won’t soften
  fr: "Coupez plus petit et poursuivez à l’eau seule, à couvert : la tomate et le citron empêchent les tubercules de s’attendrir. Un morceau qui reste vitreux ou fibreux après 45 min est trop vieux ; jetez-le."
  en: "Cut the pieces smaller and carry on in plain water, covered: tomato and lemon stop tubers softening. A piece that is still glassy or woody after 45 min is too old; throw it away."

greens_bitter:
  questions:
    - Managu is too bitter
    - Mes épinards sont amers
    - My greens are bitter
    - Les feuilles sont amères
    - Sukuma is bitter
    - Les feuilles lavées sont toujours amères
  fr: Faites bouillir les feuilles amères 10 à 15 min et jetez l’eau. Faites-les ensuite revenir avec beaucoup d’oignon, mêlées à des feuilles douces. Un peu de lait ou de crème les adoucit aussi.
  en: Boil bitter greens for 10 to 15 min and discard the water. Then fry them with plenty of onion, mixed with milder greens. A little milk or cream softens the taste too.

greens_tough:
  questions:
    - The leaves are old and tough
    - Les feuilles sont restées dures
    - My greens are tough
  fr: Ajoutez un peu d’eau et prolongez à feu doux, par tranches de 10 min. La prochaine fois, ôtez les tiges et les grosses nervures, puis émincez très fin ou pilez.
  en: Add a little water and carry on over low heat, 10 min at a time. Next time, strip out the stalks and thick ribs, then shred very finely or pound them.

salad_watery:
  questions:
    - My coleslaw is watery
    - Ma salade rend de l’eau
    - My salad is soggy
    - Kachumbari is watery
  fr: Égouttez-la et ajoutez un peu de sauce fraîche. La prochaine fois, séchez bien les légumes, épépinez tomates et concombre, et n’assaisonnez qu’au moment de servir.
  en: Drain it and add a little fresh dressing. Next time, dry the vegetables well, deseed tomatoes and cucumber, and dress it only when you serve.

mash_runny:
  questions:
    - Ma purée est trop liquide
    - The mash won’t hold
    - Mashed potatoes are watery
  fr: Remuez-la quelques minutes à feu doux, sans couvercle, pour la dessécher. Sinon, écrasez-y une pomme de terre cuite de plus. La prochaine fois, égouttez bien avant d’écraser.
  en: Stir it uncovered on low heat for a few minutes to dry it out. Failing that, mash in another cooked potato. Next time, drain well before mashing.

dumplings_dissolve:
  questions:
    - My dumplings dissolved
    - Dumplings fall apart
    - Comment cuire les dumplings ?
    - My dumplings are hard
  fr: Faites une pâte souple qui se tient, sans trop la travailler, et posez les boules sur un ragoût qui frémit à peine. Couvrez 20 min sans remuer ni ouvrir. Celles qui ont fondu épaississent simplement la sauce.
  en: Make a soft dough that holds its shape, without overworking it, and set the balls on a barely simmering stew. Cover for 20 min without stirring or peeking. Any that have dissolved simply thicken the sauce.

plantain_burns:
  questions:
    - My plantain burns
    - My plantain sticks to the pan
    - Mes plantains noircissent à la friture
  fr: Très mûr, le plantain est si sucré qu’il colle et noircit vite. Coupez-le plus épais, mettez assez d’huile et restez à feu moyen. Décollez les tranches dès la première minute et sortez-les dorées.
  en: Very ripe plantain is so sugary that it sticks and blackens fast. Cut it thicker, use enough oil and keep to medium heat. Loosen the slices in the first minute and lift them out when golden.
