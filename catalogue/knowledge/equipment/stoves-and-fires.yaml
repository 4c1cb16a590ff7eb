oven_settings:
  questions:
    - Chaleur tournante pour un gâteau
    - Top or bottom heat in the oven?
    - À quelle hauteur dans le four ?
    - Which oven rack?
    - Fan or conventional oven?
  fr: "Par défaut, cuisez à mi-hauteur, avec la chaleur du haut et du bas : c’est le plus sûr pour un gâteau. La chaleur tournante convient aux rôtis et à plusieurs plaques, avec 20 °C de moins. Le bas du four saisit les pâtes, le haut fait dorer."
  en: By default, use the middle shelf with top and bottom heat, which is safest for a cake. The fan suits roasts and several trays at once, set 20 °C lower. The bottom of the oven crisps pastry, and the top browns.

oven_uneven:
  questions:
    - My oven burns the bottom
    - Mon four cuit d’un seul côté
    - My oven bakes unevenly
    - Mon gâteau brûle dessous
  fr: Montez la grille d’un cran et glissez une plaque vide en dessous, sans boucher les ouvertures du four. Baissez de 15 °C et tournez le plat aux deux tiers de la cuisson. Un thermomètre de four montre si le thermostat se trompe.
  en: Move the shelf up a level and slide an empty tray below it, without blocking the oven’s vents. Go 15 °C lower and turn the dish two-thirds of the way through. An oven thermometer shows whether the dial is wrong.

oven_clean:
  questions:
    - Nettoyer mon four
    - Remove grease from the oven
  fr: "Four froid et éteint, étalez une pâte de bicarbonate et d’eau, en évitant résistances et brûleurs. Laissez une nuit, puis essuyez à l’éponge humide. Ne frottez pas des parois autonettoyantes : suivez la notice."
  en: "With the oven off and cold, spread on a paste of bicarbonate of soda and water, avoiding elements and burners. Leave it overnight, then wipe with a damp sponge. Don’t scrub self-cleaning liners: follow the manual."

induction_hob:
  questions:
    - Quelle casserole pour l’induction ?
    - Does it work on induction?
    - Il va sur l’induction ?
  fr: Un récipient va sur l’induction si son fond est plat et qu’un aimant y tient. L’aluminium seul, le cuivre et la terre cuite n’y chauffent pas sans disque adaptateur.
  en: A pot works on induction if its base is flat and a magnet sticks to it. Plain aluminium, copper and clay will not heat without an adapter plate.

electric_hob:
  questions:
    - How do I cook on an electric hob?
    - Cuisiner sur une plaque électrique
    - Feu vif sur une plaque à induction
    - Medium heat on induction
    - Tout accroche sur l’induction
    - Electric stove burns my food
  fr: "Sur une échelle de 9, le feu doux est vers 2 ou 3, le moyen vers 5 ou 6 et le vif à 7 ou 8. L’induction chauffe très vite : montez progressivement. Une plaque électrique classique reste chaude longtemps, alors baissez en avance ou déplacez la marmite."
  en: On a scale of 9, low heat is about 2 or 3, medium 5 or 6 and high 7 or 8. Induction heats very fast, so turn it up gradually. An ordinary electric ring stays hot for a long time, so turn it down early or move the pot.

hob_clean:
  questions:
    - How do I clean the stove?
    - Get oil off tiles
    - Graisse sur le carrelage
    - Nettoyer la hotte
    - Nettoyer la gazinière
  fr: Sur une surface froide, laissez agir 10 min de l’eau chaude et du liquide vaisselle, puis essuyez. Une pâte de bicarbonate décolle le gras ancien. Ne mélangez jamais l’eau de Javel avec du vinaigre ou un autre produit.
  en: On a cold surface, leave hot water and washing-up liquid to work for 10 min, then wipe. A paste of bicarbonate of soda lifts old grease. Never mix bleach with vinegar or any other cleaner.

gas_burner:
  questions:
    - Mon gaz ne s’allume pas
    - My gas burner won’t light
    - La flamme est faible
    - The flame is weak
    - Le brûleur du gaz est bouché
  fr: Si vous sentez le gaz, fermez la bouteille, aérez et n’allumez rien. Sinon, gaz fermé et brûleur froid, brossez ses trous, séchez-le et replacez bien son chapeau. Si la bouteille n’est pas vide et que rien ne change, appelez un réparateur.
  en: If you smell gas, close the cylinder, air the room and light nothing. Otherwise, with the gas off and the burner cold, brush out its holes, dry it and seat the cap properly. If the cylinder is not empty and nothing changes, call a repairer.

gas_cylinder:
  questions:
    - Is my gas cylinder empty?
    - Savoir s’il reste du gaz dans la bouteille
    - How much gas is left?
    - Ma bouteille de gaz est presque vide
  fr: "Pesez-la et retirez le poids à vide, inscrit dessus : la différence est le gaz qui reste. Ne la chauffez pas, ne la secouez pas et ne la couchez jamais pour la finir."
  en: "Weigh it and subtract the empty weight marked on it: the difference is the gas that is left. Never heat it, shake it or lay it on its side to get the last of it."

firewood_cook:
  questions:
    - How to cook on firewood
    - Cuisiner au feu de bois
    - Control the heat on three stones
    - Régler la chaleur du charbon
    - Control the heat on charcoal
    - My fire is dying
  fr: "Réglez la chaleur par le combustible : rapprochez bûches ou braises pour bouillir, écartez-les ou fermez l’arrivée d’air pour mijoter. Prenez du bois sec et rechargez peu à la fois. Calez bien la marmite et cuisinez en plein air, loin des enfants."
  en: "Control the heat with the fuel: push logs or embers together to boil, and pull them apart or close the air vent to simmer. Use dry wood and add a little at a time. Steady the pot well and cook in the open air, away from children."

charcoal_ready:
  questions:
    - How do I know the coals are ready?
    - La braise est prête quand ?
  fr: "Les braises sont prêtes après 20 à 30 min, quand elles sont couvertes de cendre grise et ne flambent plus. Entassez-en davantage d’un côté : vous aurez une zone vive pour saisir et une zone douce pour finir."
  en: The coals are ready after 20 to 30 min, when they are coated in grey ash and no longer flaming. Bank more on one side, so that you have a hot zone for searing and a gentle one for finishing.

grill_clean:
  questions:
    - Nettoyer la grille du barbecue
    - Clean a braai grid
    - Grille rouillée
  fr: "Frottez-la encore tiède avec une boule de papier aluminium ou un grattoir, puis lavez, séchez et huilez-la. Après une brosse métallique, essuyez bien : un poil perdu peut finir dans l’assiette."
  en: "Scrub it while still warm with a ball of foil or a scraper, then wash, dry and oil it. After a wire brush, wipe it well: a stray bristle can end up in the food."

grill_sticks:
  questions:
    - La peau colle sur le grillage
    - Skin sticks to the mesh
    - Ça colle à la grille
    - Skin side down first?
  fr: Chauffez bien une grille propre, séchez les morceaux et huilez-les. Commencez côté peau et attendez qu’ils se décollent seuls avant de retourner. Une grille double aide pour les pièces fragiles.
  en: Get a clean grid properly hot, dry the pieces and oil them. Start skin side down and wait until they release on their own before turning. A hinged basket helps with delicate pieces.

grill_flares:
  questions:
    - Le gras tombe et fait des flammes
    - Flare ups on the braai
    - Des flammes sous la grillade
  fr: Poussez les morceaux sur un côté sans braises et attendez que les flammes retombent. Ne versez pas d’eau sur la graisse. La prochaine fois, ôtez l’excès de gras et égouttez la marinade.
  en: Move the pieces to a side with no coals and wait for the flames to die down. Don’t pour water on the fat. Next time, trim excess fat and drain off the marinade.

heat_retention_bag:
  questions:
    - How does a Wonderbag work?
    - Marmite norvégienne
    - Beans in a Wonderbag
  fr: Faites bouillir le plat 30 min, après trempage pour les haricots. Enfermez ensuite la marmite pleine et couverte dans le sac, 4 h au plus. Le plat doit rester au-dessus de 60 °C ; refaites-le bouillir avant de servir. Resté tiède plus de 2 h, il se jette.
  en: Boil the dish for 30 min, having soaked any beans first. Then close the full, lidded pot in the bag for 4 h at most. It must stay above 60 °C; bring it back to the boil before serving. If it has been lukewarm for over 2 h, throw it away.

gas_oven_light:
  questions:
    - Allumer un four à gaz
    - How do I light a gas oven?
  fr: Ouvrez d’abord la porte et approchez la flamme du brûleur, ou actionnez l’allumeur, puis enfoncez et tournez le bouton. Maintenez-le 10 secondes une fois allumé. Si rien ne prend tout de suite, coupez le gaz et aérez quelques minutes avant de réessayer.
  en: Open the door first and hold a flame to the burner, or press the igniter, then push in and turn the knob. Keep it pressed for 10 seconds once lit. If it does not catch straight away, turn off the gas and air it for a few minutes before trying again.

kerosene_stove:
  questions:
    - My kerosene stove is smoking
    - Réchaud à pétrole
    - How do I use a paraffin stove?
    - Cooking with kerosene
  fr: La flamme doit être bleue ; s’il fume, éteignez-le, laissez refroidir et égalisez les mèches. Utilisez-le bien à plat, fenêtre ouverte. Ne le remplissez jamais chaud ou allumé, n’y mettez jamais d’essence et gardez le pétrole hors de portée des enfants.
  en: The flame should be blue; if it smokes, put it out, let it cool and trim the wicks level. Use it on a flat surface with a window open. Never refill it hot or lit, never use petrol, and keep the fuel out of children’s reach.
