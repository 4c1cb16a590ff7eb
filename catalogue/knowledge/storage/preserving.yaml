sterilise_jars:
  questions:
    - Stériliser les bocaux
    - Stériliser un bocal
    - Stériliser les pots
    - Comment stériliser ?
    - Sterilise jars
    - Sterilize bottles
  fr: "Lavez les bocaux en verre, couvrez-les d’eau et faites bouillir 10 min, puis laissez-les sécher sans les essuyer. Ébouillantez les couvercles et remplissez à chaud. Un bocal stérile ne fait pas une conserve : une sauce va quand même au frigo ou au congélateur."
  en: "Wash glass jars, cover them with water and boil for 10 min, then let them dry without wiping. Scald the lids and fill while hot. A sterile jar does not make food shelf-stable: a sauce still goes in the fridge or freezer."

tomato_glut:
  questions:
    - Preserve tomatoes when they are cheap
    - Preserve a basket of tomatoes
    - Conserver un cageot de tomates
    - Faire du coulis pour garder
    - Tomates en bocal
    - Bottle tomatoes
  fr: "Le plus sûr est de les mixer, de les faire réduire et de congeler la purée en portions, pour 3 mois. Sans congélateur, séchez-les en tranches fines. En bocal hors du frigo, il faut une recette de conserve éprouvée, avec du citron ajouté et un bain d’eau bouillante : une couche d’huile ne suffit pas."
  en: "It is safest to blend them, cook them down and freeze the purée in portions, for 3 months. With no freezer, dry them in thin slices. Jars kept out of the fridge need a tested bottling recipe, with added lemon juice and a boiling-water bath: a layer of oil is not enough."

dry_vegetables:
  questions:
    - Faire sécher le gombo
    - Sécher des tomates
    - Sécher les légumes au soleil
    - Sécher le piment au soleil
    - Sécher des mangues
    - Sun dry vegetables
    - Sun dry tomatoes
    - Sécher des tomates, combien de jours ?
  fr: Comptez 3 à 7 jours de soleil, par temps sec. Étalez des tranches fines sur une claie surélevée, sous une moustiquaire, retournez-les chaque jour et rentrez-les la nuit. Enfermez-les une fois bien sèches, cassantes pour les légumes, et jetez celles qui ont moisi.
  en: Allow 3 to 7 days of sun, in dry weather. Spread thin slices on a raised rack under netting, turn them daily and bring them in at night. Seal them once fully dry, brittle in the case of vegetables, and discard any that went mouldy.

dry_meat:
  questions:
    - Comment faire sécher la viande ?
    - Sécher la viande au soleil
    - Sécher la viande pour le kaddid
    - Sécher la viande en saison des pluies
    - Dry meat in the sun
    - Preserve meat by drying
    - How thin for quanta?
    - Sécher la viande à la maison
    - How do I dry meat at home?
  fr: Taillez une viande maigre et très fraîche en lanières de 5 mm et salez-la une nuit au frigo. Le plus sûr est de la chauffer à 71 °C à cœur, puis de la sécher au four à 65 °C pendant 6 à 10 h. Dehors, il faut un temps très sec et une moustiquaire, et la viande devra être bien cuite avant d’être mangée.
  en: Cut lean, very fresh meat into 5 mm strips and salt it overnight in the fridge. It is safest to heat it to 71 °C inside, then dry it in an oven at 65 °C for 6 to 10 hours. Outdoors you need very dry weather and netting, and the meat must be well cooked before it is eaten.

smoke_to_preserve:
  questions:
    - Fumer du poisson à la maison
    - Smoke fish at home
    - Comment fumer la viande ?
    - Can I smoke beef?
    - Quel bois pour fumer ?
    - Which wood for smoking?
    - How do I smoke meat at home?
    - Smoke meat over charcoal
  fr: "Salez, séchez la surface, puis fumez dehors, au-dessus de braises, 2 à 4 h, jusqu’à 74 °C à cœur. Prenez un bois dur et sec, jamais peint, traité ou résineux. Tant que la chair reste moelleuse, elle ne tient que 3 jours au frigo : seul un séchage complet la conserve plus longtemps."
  en: "Salt it, dry the surface, then smoke it outdoors over embers for 2 to 4 hours, to 74 °C inside. Use dry hardwood, never painted, treated or resinous wood. While the flesh is still moist it keeps for only 3 days in the fridge: only full drying preserves it for longer."

salt_to_preserve:
  questions:
    - Preserve fish with salt
    - Saler le poisson pour le conserver
    - Salaison du poisson
  fr: "Videz et ouvrez un poisson très frais, puis couvrez-le de gros sel : 1 kg pour 3 kg de poisson. Laissez-le 3 à 7 jours au frigo selon l’épaisseur, puis séchez-le sous une moustiquaire jusqu’à ce qu’il soit raide. Dessalez-le et cuisez-le avant de le manger."
  en: "Gut and split very fresh fish, then pack it in coarse salt: 1 kg to 3 kg of fish. Leave it for 3 to 7 days in the fridge, depending on thickness, then dry it under netting until stiff. Desalt and cook it before eating."

freshly_slaughtered:
  questions:
    - La viande vient d’être abattue
    - Conserver la viande de la Tabaski
    - Viande de l’Aïd
    - Laisser reposer la viande avant de congeler
    - We slaughtered a sheep
    - Freshly slaughtered meat
    - Store Eid meat
    - Keep Sallah meat
  fr: Vous pouvez la cuisiner tout de suite, mais elle sera plus tendre après 24 h au frigo ; congelez-la ensuite en portions. Mettez-la au froid au plus vite après la découpe, et cuisinez les abats le jour même. Partagez ou cuisinez aussitôt ce qui n’entre pas au frigo.
  en: You can cook it straight away. It will be more tender after 24 hours in the fridge; then freeze it in portions. Chill it as soon as you can after butchering, and cook the offal the same day. Share or cook at once whatever won’t fit in the fridge.

prevent_mould:
  questions:
    - Conserver sans moisir
    - Ça moisit vite, comment le garder ?
    - Store it so it doesn’t get mould
    - Stop chillies going mouldy
    - Keep it from going mouldy
    - L’empêcher de moisir avec l’humidité
  fr: "Le moisi vient de l’humidité : ne rangez rien de mouillé ou de tiède, et servez-vous avec une cuillère sèche. Gardez le sec en boîte hermétique et le frais au frigo. Congelez en petites portions ce que vous ne finirez pas sous 3 jours."
  en: "Mould comes from moisture: put nothing away wet or warm, and serve with a dry spoon. Keep dry goods airtight and fresh food in the fridge. Freeze, in small portions, whatever you won’t finish within 3 days."

keep_from_damp:
  questions:
    - Protéger de l’humidité
    - Conserver en saison des pluies
    - Le sel prend l’humidité
    - Les épices font des blocs
    - Le paprika a fait des blocs
    - Protect it from damp
    - Keep it in the rainy season
    - My salt is damp
    - Spices are caking
    - Store sugar
    - Conserver le sel
  fr: Transvasez les produits secs dans des bocaux ou des seaux hermétiques, loin du sol et des murs. Ne les ouvrez pas au-dessus de la vapeur, et achetez moins à la fois en saison des pluies. Du sel, du sucre ou des épices en blocs s’écrasent et s’utilisent, sauf odeur de moisi.
  en: Move dry goods into airtight jars or buckets, off the floor and away from walls. Don’t open them over steam, and buy less at a time in the rainy season. Caked salt, sugar or spices can be crushed and used, unless they smell musty.

travel_with_food:
  questions:
    - Take food on the plane
    - Smoked fish on the plane
    - Pack food in my suitcase
    - Emporter dans ma valise
    - De la nourriture en avion
  fr: "Vérifiez d’abord les règles de la douane : viande, laitages et végétaux frais sont souvent interdits. Emportez des produits bien secs, sous vide ou en double sachet, et mettez huiles et pâtes en soute. Le frais et le cuisiné ne supportent pas plus de 2 h sans froid."
  en: "Check the customs rules first: meat, dairy and fresh produce are often banned. Take well-dried goods, vacuum-packed or double-bagged, and put oils and pastes in the hold. Perishable food can’t go more than 2 hours unchilled."
