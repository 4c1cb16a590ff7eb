keep_stock:
  questions:
    - How long does stock keep?
    - Congeler le bouillon
    - Keep chicken stock
    - Freeze meat stock
  fr: Filtré et mis au frigo dans les 2 h, un bouillon tient 3 jours. En portions, il se congèle 3 mois. Portez-le à ébullition avant de l’utiliser.
  en: Strained and refrigerated within 2 hours, stock keeps for 3 days. In portions, it freezes for 3 months. Bring it to the boil before using it.

keep_cooked_vegetables:
  questions:
    - How long do cooked vegetables keep?
    - Conserver les légumes cuits
    - Keep cooked spinach
    - Keep cooked cabbage
  fr: Mis au frigo dans les 2 h, en boîte fermée, ils tiennent 3 jours. Ils se congèlent 3 mois, mais ramollissent. Ne les réchauffez qu’une fois.
  en: Refrigerated within 2 hours in a closed container, they keep for 3 days. They freeze for 3 months, but go softer. Reheat them only once.

keep_cooked_eggs:
  questions:
    - Keep an omelette
    - Conserver une omelette
    - Keep scrambled eggs
    - Reheat eggs
    - Réchauffer une omelette
  fr: "Bien cuits et mis au frigo dans les 2 h, une omelette ou des œufs brouillés tiennent 3 jours. Réchauffez-les une seule fois, à cœur. Ne passez pas un œuf dur entier au micro-ondes : il peut éclater."
  en: "Fully set and refrigerated within 2 hours, an omelette or scrambled eggs keep for 3 days. Reheat them only once, right through. Don’t microwave a whole boiled egg: it can burst."

keep_cooked_pastries:
  questions:
    - How long do meat pies keep?
    - Conserver les pastels
    - Keep samosas
    - Conserver une quiche
    - Keep pizza
  fr: Garnis de viande, de poisson, d’œuf ou de fromage, ils vont au frigo dans les 2 h et s’y gardent 2 à 3 jours. Réchauffez-les 10 à 15 min au four à 180 °C, jusqu’à ce que la farce soit brûlante.
  en: With a meat, fish, egg or cheese filling, they go in the fridge within 2 hours and keep there for 2 to 3 days. Reheat them for 10 to 15 min in an oven at 180 °C, until the filling is piping hot.

keep_sandwiches:
  questions:
    - Make sandwiches the night before
    - Préparer un sandwich la veille
    - Keep a sandwich
  fr: Emballé, un sandwich tient 24 h au frigo. Ajoutez tomate et salade au dernier moment pour ne pas détremper le pain. Emportez-le avec un bloc glacé.
  en: A wrapped sandwich keeps for 24 hours in the fridge. Add tomato and lettuce at the last moment so that the bread stays dry. Carry it with an ice pack.

keep_baby_food:
  questions:
    - How long does baby food keep?
    - Freeze baby food
    - Reheat baby food
    - Congeler la purée de bébé
    - Conserver le repas de bébé
    - Garder la bouillie de bébé
  fr: Un repas de bébé fait maison tient 24 h au frigo, ou 1 mois congelé en petites portions. Réchauffez-le une seule fois, à cœur, puis remuez et laissez tiédir. Jetez ce qui reste dans son assiette.
  en: Homemade baby food keeps for 24 hours in the fridge, or 1 month frozen in small portions. Reheat it only once, right through, then stir and let it cool. Discard whatever is left in the baby’s bowl.

party_leftovers:
  questions:
    - Is party rice safe next morning?
    - Party leftovers
    - Leftovers from a buffet
    - Les restes de la fête
    - Restes du mariage
  fr: Ne gardez que ce qui est resté bien chaud, bien froid, ou moins de 2 h sur la table. Mettez-le au frigo en rentrant, et mangez le riz dans les 24 h. Si vous ne savez pas combien de temps un plat a attendu, jetez-le.
  en: Keep only what stayed properly hot, properly cold, or under 2 hours on the table. Refrigerate it as soon as you are home, and eat rice within 24 hours. If you don’t know how long a dish stood out, throw it away.

pot_in_fridge:
  questions:
    - Store stew in the aluminium pot
    - Leave stew in the pot in the fridge
    - Garder la sauce dans la marmite
    - Mettre la marmite au frigo
  fr: "Une marmite en inox ou émaillée peut aller au frigo, couverte. Ne laissez pas une sauce acide ou salée dans l’aluminium ou la fonte nue, qu’elle attaque. Une grosse marmite refroidit trop lentement : répartissez-la en boîtes peu profondes."
  en: "A stainless steel or enamel pot can go in the fridge, covered. Don’t leave an acidic or salty stew in aluminium or bare cast iron, which it eats into. A big pot cools too slowly: divide it among shallow containers."

food_flask:
  questions:
    - Keep food hot in a flask
    - Food flask for school
    - Un thermos pour l’école
    - Garder le repas dans un thermos
    - Rice in a flask
  fr: Un bon thermos garde un repas chaud environ 4 h. Chauffez-le d’abord à l’eau bouillante, videz-le, puis remplissez-le d’un plat brûlant et ne l’ouvrez plus. Si le repas est seulement tiède à l’ouverture, ne le mangez pas.
  en: A good flask keeps a meal hot for about 4 hours. Warm it first with boiling water, empty it, then fill it with piping hot food and leave it shut. If the meal is only lukewarm when opened, don’t eat it.

cool_box_rice:
  questions:
    - Hot rice in the cooler
    - Cover hot rice in the cooler or let it cool?
    - Keep food in a cooler
    - Du riz chaud dans la glacière
    - Garder un plat dans une glacière
  fr: Une glacière garde soit le chaud, soit le froid, jamais le tiède. Pour le chaud, ébouillantez-la, remplissez-la d’un plat brûlant, fermez aussitôt et servez sous 4 h, tant qu’il reste à 63 °C ou plus. Pour le froid, il faut beaucoup de glace ; sans elle, la limite est de 2 h.
  en: A cool box holds food either hot or cold, never lukewarm. For hot food, scald it, fill it piping hot, close it at once and serve within 4 hours, while it stays at 63 °C or above. For cold food you need plenty of ice; without it, the limit is 2 hours.

transport_pot:
  questions:
    - Transporter une marmite en voiture
    - Deux heures de route
    - Transport a pot of stew
    - Travel with soup
    - Food for a long journey
  fr: Pour moins de 2 h de route, partez avec le plat brûlant et servez-le à l’arrivée. Au-delà, refroidissez-le la veille, transportez-le en glacière avec de la glace et réchauffez-le sur place. Remplissez aux deux tiers, attachez le couvercle et calez le tout dans une bassine, au sol.
  en: For a journey under 2 hours, leave with the dish piping hot and serve it on arrival. For longer, chill it the day before, carry it in a cool box with ice and reheat it there. Fill the pot two-thirds full, tie the lid down and wedge it in a basin on the floor.

keep_swallow_warm:
  questions:
    - Keep swallow warm
    - Keep eba soft
    - Keep swallow hot
    - Garder le foutou chaud
    - Keep ugali warm
  fr: Emballez chaque boule bien chaude, serrée, dans un film alimentaire prévu pour la chaleur, et rangez-les dans un récipient isotherme. Elles restent souples et sans croûte environ 2 h. Pour plus longtemps, mettez-les au frigo et réchauffez à la vapeur.
  en: Wrap each ball tightly while hot in heat-safe cling film, and pack them in an insulated container. They stay soft, with no crust, for about 2 hours. For longer, refrigerate them and reheat by steaming.

keep_fried_crisp:
  questions:
    - Garder les beignets au chaud
    - Keep fritters warm
    - Keep fried food crisp
    - Keep samosas crisp
  fr: "Posez-les sur une grille, en une seule couche, dans un four à 100 °C, jusqu’à 30 min. Ne les couvrez pas et ne les empilez pas : la vapeur les ramollit."
  en: "Lay them on a rack in one layer, in an oven at 100 °C, for up to 30 min. Don’t cover or stack them: steam softens them."

reheat_fried:
  questions:
    - Réchauffer des frites
    - Reheat fried chicken
    - Reheat fried fish
    - Réchauffer les pastels
    - Reheat it so it is crispy
  fr: Passez-les au four à 190 °C pendant 10 à 15 min, sur une grille, ou moitié moins à la friteuse à air. Le cœur doit être brûlant, à 74 °C pour la viande. Évitez le micro-ondes, qui ramollit la croûte.
  en: Put them in an oven at 190 °C for 10 to 15 min, on a rack, or half as long in an air fryer. The middle must be piping hot, at 74 °C for meat. Avoid the microwave, which softens the crust.

reheat_swallow:
  questions:
    - Reheat eba
    - Réchauffer le foufou
    - Réchauffer l’ugali
    - How do I reheat swallow?
  fr: Réchauffez la boule 10 à 15 min à la vapeur, ou au micro-ondes, couverte et aspergée d’eau. Quand elle est brûlante à cœur, retravaillez-la à la spatule pour la lisser. Ne la réchauffez qu’une fois, et seulement si elle était au frigo.
  en: Reheat it for 10 to 15 min in a steamer, or in the microwave, covered and sprinkled with water. Once it is hot right through, work it with a spatula until smooth. Reheat it only once, and only if it was refrigerated.

reheat_bread:
  questions:
    - Réchauffer le pain
    - Reheat bread
    - Décongeler le pain
  fr: Humectez la croûte et passez le pain 5 à 10 min au four à 180 °C. Des tranches congelées vont directement au grille-pain ou à la poêle. Le micro-ondes le rend caoutchouteux.
  en: Dampen the crust and put the bread in an oven at 180 °C for 5 to 10 min. Frozen slices can go straight in the toaster or a pan. A microwave makes it rubbery.

reheat_in_microwave:
  questions:
    - Combien de temps pour réchauffer au micro-ondes ?
    - Reheat food in the microwave
  fr: Comptez 2 à 3 min par assiette, couverte, avec une cuillère d’eau pour le riz ou les pâtes. Remuez à mi-temps et laissez reposer 1 min. Le plat doit fumer jusqu’au centre.
  en: Allow 2 to 3 min a plate, covered, with a spoonful of water for rice or pasta. Stir halfway and let it stand for 1 min. The food must be steaming right to the centre.

reheat_on_hob:
  questions:
    - Réchauffer sans micro-ondes
    - Reheat without a microwave
    - Warm rice without a microwave
    - Réchauffer à la casserole
  fr: Mettez la portion dans une casserole avec 2 ou 3 cuillères d’eau, couvrez et chauffez à feu moyen 5 à 10 min. Remuez de temps en temps. Le riz doit fumer à cœur, et une sauce bouillir.
  en: Put the portion in a pan with 2 or 3 spoonfuls of water, cover and warm over medium heat for 5 to 10 min. Stir now and then. Rice must be steaming throughout, and a stew must boil.

reheat_in_oven:
  questions:
    - Réchauffer au four
    - Reheat a dish in the oven
    - Warm a baked dish through
    - Réchauffer un gratin
  fr: "Couvrez le plat et enfournez-le à 180 °C pendant 20 à 30 min, jusqu’à 74 °C au centre. Découvrez à la fin pour dorer. Ne mettez pas un plat en verre glacé dans un four déjà chaud : il peut casser."
  en: "Cover the dish and put it in the oven at 180 °C for 20 to 30 min, until it is 74 °C in the centre. Uncover it at the end to brown. Don’t put an ice-cold glass dish into a hot oven: it can crack."

reheat_from_frozen:
  questions:
    - Reheat frozen stew without thawing
    - Reheat from frozen
    - Réchauffer une sauce congelée
    - Réchauffer sans décongeler
  fr: Mettez le bloc congelé dans une casserole avec un fond d’eau, à couvert et à feu doux, en le défaisant peu à peu. Une fois fondu, portez-le à franche ébullition. Ne recongelez pas ce qui reste.
  en: Put the frozen block in a pan with a little water, covered and on low heat, breaking it up as it softens. Once melted, bring it to a full boil. Don’t refreeze what is left.
