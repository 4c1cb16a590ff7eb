eba_soft:
  questions:
    - Eba is too soft
    - Eba is watery
    - Mon gari est trop mou
  fr: Ajoutez un peu de gari sec tant que c’est chaud, couvrez 2 min, puis travaillez bien. Il se raffermit aussi en tiédissant.
  en: Sprinkle in a little more dry gari while it is hot, cover for 2 min, then turn it well. It also firms up as it cools.

attieke_dry:
  questions:
    - Mon attiéké est sec
    - Attiéké is hard
  fr: Aspergez-le d’un peu d’eau, égrenez, puis passez-le 5 min à la vapeur. Finissez avec un filet d’huile.
  en: Sprinkle it with a little water, fluff it, then steam it for 5 min. Finish with a drizzle of oil.

couscous_dry:
  questions:
    - Mon couscous est sec
    - Couscous is hard
  fr: Aspergez-le d’eau chaude, couvrez 5 min, puis égrenez avec un peu d’huile. Repassez-le à la vapeur s’il reste ferme.
  en: Sprinkle it with hot water, cover for 5 min, then fluff with a little oil. Steam it again if it is still firm.

flatbread_sticks:
  questions:
    - Injera sticks to the pan
    - Mes crêpes collent
    - Pancakes stick
    - Baghrir colle
    - It is sticking on the mitad
    - The first one always sticks
  fr: La poêle doit être propre, antiadhésive et bien chaude. Passez un voile d’huile et attendez que les bords se soulèvent.
  en: The pan must be clean, non-stick and properly hot. Wipe it with a film of oil and wait for the edges to lift.

falafel_breaks:
  questions:
    - Falafel falls apart
    - Taameya se défait
    - Akara scatters in the oil
  fr: Partez de graines trempées, jamais cuites, et mixez avec très peu d’eau. Liez avec une cuillère de farine et faites frire dans une huile bien chaude, sans y toucher au début.
  en: Start from soaked, never cooked, pulses and grind with very little water. Bind with a spoon of flour and fry in properly hot oil, without moving them at first.

fritter_hard:
  questions:
    - Mes beignets sont durs
    - Fritters are dense
    - Mandazi came out hard
  fr: La pâte était trop sèche ou pas assez levée. Gardez-la souple, attendez qu’elle double et faites frire à feu moyen. Couvrez-les encore tièdes pour les assouplir.
  en: The dough was too dry or had not risen enough. Keep it soft, let it double and fry on medium heat. Cover them while warm to soften them.

bread_dense:
  questions:
    - Mon pain est compact
    - Bread is dense
    - Mon pain est lourd
    - La mie est serrée
    - Bread came out like a brick
    - Ma brioche est compacte
  fr: Il a manqué d’eau, de pétrissage ou de pousse. Vérifiez la levure, pétrissez 10 min et laissez doubler avant d’enfourner à four chaud.
  en: It lacked water, kneading or rising time. Check the yeast, knead for 10 min and let it double before baking in a hot oven.

cake_dry:
  questions:
    - Mon gâteau est sec
    - My cake is dry
  fr: Piquez-le et arrosez-le d’un sirop tiède. La prochaine fois, sortez-le dès que la lame ressort propre.
  en: Prick it and spoon warm syrup over it. Next time, take it out as soon as a blade comes out clean.

pastry_soggy:
  questions:
    - Samosas are soggy
    - Mes bricks sont molles
    - Pastels croustillants
    - Crispy samosas
    - My samosas are oily
    - Mes bricks sont grasses
  fr: Remettez-les 5 à 8 min au four à 200 °C. Utilisez une farce froide et sèche, une huile bien chaude, et égouttez sur une grille sans couvrir.
  en: Put them in the oven at 200 °C for 5 to 8 min. Use a cool, dry filling and hot oil, and drain on a rack, uncovered.

tea_bitter:
  questions:
    - Mon thé est amer
    - My tea is bitter
  fr: Allongez-le d’eau chaude. La prochaine fois, rincez d’abord le thé à l’eau bouillante et laissez-le infuser moins longtemps.
  en: Dilute it with hot water. Next time, rinse the tea with boiling water first and steep it for less time.

yam_bitter:
  questions:
    - Mon igname est amère
    - My yam is bitter
  fr: Coupez largement la tête et les parties colorées, puis faites bouillir dans une eau neuve. Si l’amertume reste forte, ne la mangez pas.
  en: Cut away the head and any discoloured parts generously, then boil in fresh water. If it stays very bitter, don’t eat it.

tuber_overcooked:
  questions:
    - Mon igname est trop cuite
    - Potatoes are overcooked
    - Yam is mushy
  fr: Égouttez tout de suite et laissez la vapeur s’échapper. Écrasez en purée, ou servez-vous-en pour épaissir une sauce.
  en: Drain at once and let the steam escape. Mash it, or use it to thicken a sauce.

porridge_sour:
  questions:
    - Ma bouillie est trop acide
    - Pap is too sour
  fr: Allongez-la avec un peu de farine non fermentée délayée dans l’eau, recuisez et sucrez. Jetez une pâte moisie ou qui sent le pourri.
  en: Stretch it with a little unfermented flour mixed with water, cook again and sweeten. Discard paste that is mouldy or smells rotten.

juice_sweet:
  questions:
    - Mon jus est trop sucré
    - My juice is too sweet
  fr: Allongez-le d’eau ou d’infusion non sucrée, et ajoutez un filet de citron.
  en: Dilute it with water or an unsweetened brew, and add a squeeze of lemon.

meat_salty:
  questions:
    - Ma viande est trop salée
    - Chicken is too salty
    - Gammon is too salty
  fr: Faites-la frémir 10 min dans de l’eau sans sel et jetez cette eau, ou servez-la dans une sauce non salée.
  en: Simmer it in unsalted water for 10 min and discard the water, or serve it in an unsalted sauce.

chicken_raw_inside:
  questions:
    - Poulet brûlé dehors et cru dedans
    - Chicken is raw inside
    - Chicken is black outside and bloody inside
    - My fried chicken is raw at the bone
    - Chicken is brown outside and raw inside
  fr: Ne le mangez pas ainsi. Finissez-le tout de suite au four à 180 °C ou couvert à feu doux, jusqu’à 74 °C à cœur. La prochaine fois, baissez le feu.
  en: Don’t eat it like that. Finish it at once in the oven at 180 °C, or covered on low heat, to 74 °C inside. Next time, lower the heat.

milk_scorched:
  questions:
    - Le lait a brûlé
    - Milk burnt
    - Le lait a attaché
  fr: "Transvasez sans gratter le fond, et goûtez : un fort goût de brûlé ne part pas. Chauffez toujours à feu doux en remuant."
  en: "Pour it into a clean pan without scraping, and taste: a strong burnt flavour won’t go. Always heat it gently, stirring."

sauce_sandy:
  questions:
    - Du sable dans ma sauce
    - Sand in my soup
  fr: Laissez reposer 10 min, puis prélevez le dessus à la louche en laissant le fond. La prochaine fois, lavez les ingrédients dans plusieurs eaux.
  en: Let it settle for 10 min, then ladle off the top and leave the bottom. Next time, wash the ingredients in several changes of water.
