swallow_done:
  questions:
    - How do I know the swallow is ready?
    - Comment savoir si le tô est cuit ?
    - Is the ugali done?
  fr: La pâte est cuite quand elle se détache de la marmite, ne colle plus aux doigts mouillés et n’a plus le goût de farine crue. Comptez 10 à 15 min après le dernier ajout.
  en: It is ready when it pulls away from the sides of the pot, no longer sticks to wet fingers and has lost its raw flour taste and smell. Allow 10 to 15 min after the last addition.

banku_make:
  questions:
    - How do I stir banku?
    - Banku is too sour
    - Mon akoumé est trop acide
  fr: Délayez les pâtes fermentées à l’eau froide, puis remuez sans arrêt à feu moyen en écrasant contre la paroi, environ 20 min. Trop acide ? Coupez avec de la farine de maïs non fermentée.
  en: Loosen the fermented doughs in cold water, then stir constantly over medium heat, pressing against the side, for about 20 min. Too sour? Cut it with unfermented maize flour.

injera_holes:
  questions:
    - My injera has no eyes
    - Injera without holes
    - Injera sans trous
  fr: "Les trous viennent de la fermentation : attendez 2 à 3 jours, jusqu’à ce que la pâte bulle. Elle doit être fluide et la plaque bien chaude. Couvrez seulement quand les trous sont formés, sans retourner."
  en: "The eyes come from fermentation: wait 2 to 3 days, until the batter bubbles. It should be thin and the pan hot. Cover only once the holes have formed, and don’t flip it."

injera_ferment:
  questions:
    - How long to ferment injera?
    - Fermenter la pâte de teff
    - Fermentation injera
  fr: Laissez la pâte couverte 2 à 4 jours à température ambiante, jusqu’à ce qu’elle bulle et sente l’aigre. Videz le liquide du dessus. Jetez tout si elle porte un duvet ou des taches roses.
  en: Leave the batter covered for 2 to 4 days at room temperature, until bubbly and sour. Pour off the liquid on top. Discard it all if it shows fuzz or pink patches.

msemen_layers:
  questions:
    - Msemen feuilleté
    - Mes msemen sont durs
    - Flaky msemen layers
    - Chapati layers
  fr: Pétrissez une pâte souple et laissez-la reposer 30 min. Étalez très fin, huilez entre chaque pli, laissez encore reposer, puis cuisez vite sur une poêle bien chaude.
  en: Knead a soft dough and rest it for 30 min. Stretch it very thin, oil between each fold, rest it again, then cook it quickly on a hot pan.

dough_shrinks:
  questions:
    - La pâte se rétracte
    - Dough shrinks
    - Dough springs back
    - La pâte se déchire
    - La pâte se troue
    - My dough tears
  fr: Elle manque de repos. Couvrez-la 15 à 20 min, puis étalez du centre vers les bords, sans forcer.
  en: It needs rest. Cover it for 15 to 20 min, then roll from the centre outwards without forcing it.

brick_fold:
  questions:
    - Plier les bricks
    - Plier les samoussas
    - Fold samosas
    - Fold brik
  fr: Posez une farce froide et peu humide au bout d’une bande, puis repliez en triangle jusqu’au bout. Collez avec un peu de farine délayée dans l’eau.
  en: Put a cool, fairly dry filling at one end of a strip, then fold it over in triangles to the end. Seal with a paste of flour and water.

pilau_brown:
  questions:
    - Make pilau brown
    - Pilau colour
    - Pilau is pale
    - Couleur du pilau
  fr: "La couleur vient des oignons : faites-les brunir lentement, 15 min, sans les brûler, puis faites revenir les épices avant d’ajouter le riz."
  en: "The colour comes from the onions: brown them slowly for 15 min without burning, then fry the spices before adding the rice."

waakye_colour:
  questions:
    - Waakye colour
    - Couleur du waakye
    - How to use waakye leaves?
  fr: "La teinte rouge vient des feuilles de sorgho séchées : rincez-les, faites-les bouillir avec les haricots, puis retirez-les. Sans elles, le plat est plus pâle mais aussi bon."
  en: "The red colour comes from dried sorghum leaves: rinse them, boil them with the beans, then remove them. Without them the dish is paler but just as good."

bulgur_cook:
  questions:
    - Comment cuire le boulgour ?
    - How long to cook bulgur?
    - How much water for bulgur?
  fr: Comptez 2 volumes d’eau salée pour 1 de boulgour. Cuisez couvert 12 min à feu doux, puis laissez reposer 5 min.
  en: Use 2 parts salted water to 1 of bulgur. Cook covered for 12 min on low heat, then rest for 5 min.

vermicelli_steam:
  questions:
    - Vermicelles à la vapeur
    - Steam vermicelli
    - Mes vermicelles collent
    - Ma rechta colle
  fr: Enrobez-les d’un peu d’huile et passez-les 15 min à la vapeur. Aspergez d’eau, démêlez, puis recommencez 2 fois.
  en: Coat them in a little oil and steam for 15 min. Sprinkle with water, loosen the strands, then repeat 2 more times.

dried_maize_cook:
  questions:
    - Cuire le maïs sec
    - How long to boil githeri?
    - Soak dried maize
  fr: Faites tremper une nuit, puis faites bouillir 2 à 3 h dans une eau neuve, ou 45 min sous pression.
  en: Soak overnight, then boil in fresh water for 2 to 3 h, or for 45 min under pressure.

sweet_potato_cook:
  questions:
    - Comment cuire la patate douce ?
    - How long to boil sweet potatoes?
  fr: En gros morceaux, comptez 15 à 20 min à l’eau, ou 35 min au four à 200 °C. Un couteau doit entrer sans résistance.
  en: In large pieces, allow 15 to 20 min in boiling water, or 35 min in the oven at 200 °C. A knife should slide in easily.

taro_cook:
  questions:
    - Comment cuire le taro ?
    - How long to boil cocoyam?
    - How long to boil nduma?
  fr: "Épluchez avec des gants, puis faites bouillir au moins 20 min, jusqu’à ce que le cœur soit tendre : les gros morceaux demandent plus. Cuit à part, son eau se jette. Mal cuit, il irrite la gorge."
  en: "Peel with gloves, then boil for at least 20 min, until tender right through: large pieces take longer. When it is boiled on its own, discard the water. Undercooked, it irritates the throat."

matoke_peel:
  questions:
    - Peel matoke
    - Éplucher les bananes vertes
    - Matoke sap on my hands
    - Sap has blackened my hands
    - Get the gum off my knife
    - Enlever la sève
  fr: Huilez vos mains et le couteau contre la sève. Coupez les bouts, fendez la peau et plongez chaque fruit épluché dans l’eau.
  en: Oil your hands and the knife against the sap. Trim the ends, slit the skin and drop each peeled fruit into water.

breadfruit_cook:
  questions:
    - Comment cuire le fruit à pain ?
    - How long to cook breadfruit?
  fr: Coupez-le en quartiers, ôtez la peau et le cœur, puis faites bouillir 20 à 25 min.
  en: Quarter it, remove the skin and core, then boil for 20 to 25 min.

plantain_chips:
  questions:
    - Chips de plantain croustillantes
    - Crispy plantain chips
  fr: Prenez des plantains verts, tranchez-les très fin et séchez-les. Faites frire à 170 °C par petites quantités, puis laissez refroidir avant d’enfermer.
  en: Use green plantains, slice them very thinly and pat dry. Fry in small batches at 170 °C, then cool before packing.

plantain_grill:
  questions:
    - Braiser le plantain
    - Grill plantain
    - Roast plantain on charcoal
  fr: Prenez-le mûr mais ferme. Épluchez-le et tournez-le 15 à 20 min sur des braises douces.
  en: Choose it ripe but firm. Peel it and turn it over gentle embers for 15 to 20 min.

bread_done:
  questions:
    - Comment savoir si le pain est cuit ?
    - How do I know bread is done?
  fr: Il est bien doré et sonne creux quand on tape dessous. Laissez-le tiédir sur une grille avant de le couper.
  en: It is well browned and sounds hollow when tapped underneath. Cool it on a rack before slicing.

dough_rise_time:
  questions:
    - Combien de temps laisser lever la pâte ?
    - How long should dough rise?
    - How long should fritter batter rest?
    - Combien de temps laisser reposer la pâte ?
  fr: "Couvrez et laissez au tiède jusqu’à ce qu’elle double : 45 min par temps chaud, jusqu’à 2 h par temps frais."
  en: "Cover it and leave it somewhere warm until doubled: 45 min in hot weather, up to 2 h in cool weather."
