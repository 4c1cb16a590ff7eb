meat_tender:
  questions:
    - Comment attendrir la viande ?
    - My meat is too tough
    - Soften goat meat
    - Attendrir avec de la papaye verte
    - Tenderise meat with bicarbonate
    - Cuire la viande plus vite
  fr: "Laissez-la mijoter à couvert, à feu doux, plus longtemps : les morceaux durs cèdent après 2 h environ, ou 35 min en cocotte-minute. Pour griller, faites mariner et tranchez en travers des fibres."
  en: "Simmer it covered on low heat for longer: tough cuts give way after about 2 h, or 35 min in a pressure cooker. For grilling, marinate it and slice across the grain."

meat_time:
  questions:
    - Temps de cuisson de la viande
    - How long to cook beef?
    - How long to cook goat meat?
    - Temps de cuisson du mouton
  fr: En sauce, comptez 90 min à 2 h à feu doux pour le bœuf ou la chèvre, et 60 à 90 min pour le mouton. En cocotte-minute, 30 à 40 min suffisent.
  en: In a stew, allow 90 min to 2 h on low heat for beef or goat, and 60 to 90 min for lamb. In a pressure cooker, 30 to 40 min is enough.

meat_brown:
  questions:
    - Comment dorer la viande ?
    - How do I brown meat?
    - Saisir la viande
    - Sear meat
    - La viande rend de l’eau
    - My beef releases water
    - Tibs turns watery
  fr: Séchez les morceaux, chauffez bien l’huile et posez-les sans les serrer. Ne les retournez que lorsqu’ils se décollent seuls.
  en: Dry the pieces, get the oil properly hot and leave space between them. Turn them only once they release on their own.

marinate_time:
  questions:
    - Combien de temps mariner ?
    - How long to marinate chicken?
    - Mariner la viande
    - Marinate fish
  fr: "Toujours au frigo : 30 min pour le poisson, 2 à 12 h pour le poulet, jusqu’à 24 h pour la viande rouge. Des entailles font pénétrer la marinade."
  en: "Always in the fridge: 30 min for fish, 2 to 12 hours for chicken, up to 24 hours for red meat. A few slashes help the marinade in."

meat_smell:
  questions:
    - Enlever l’odeur du mouton
    - Goat meat smells strong
    - Atténuer le goût fort du mouton
    - Chasser l’odeur du bouc
  fr: Retirez le gras en excès, faites bouillir 5 min et jetez cette eau, puis cuisez avec des aromates. Une odeur aigre ou putride signale une viande à jeter.
  en: Trim excess fat, boil for 5 min and discard that water, then cook with aromatics. A sour or putrid smell means the meat must be thrown away.
  options:
    - fr: Gingembre, ail et laurier font merveille.
      en: Ginger, garlic and bay leaf work well.

tripe_clean:
  questions:
    - Comment nettoyer les tripes ?
    - Clean offal
    - Soften shaki
    - How long to boil tripe?
    - Attendrir les tripes
    - Nettoyer les tripes, enlever l’odeur
    - Enlever l’odeur des tripes
    - Nettoyer les tripes de mouton
    - Nettoyer les tripes de bœuf
  fr: Grattez-les, frottez-les au gros sel et au vinaigre, rincez, puis faites-les bouillir 10 min et jetez l’eau. Cuisez ensuite 2 à 3 h, ou 45 min sous pression.
  en: Scrape it, scrub with coarse salt and vinegar, rinse, then boil for 10 min and discard the water. Then simmer for 2 to 3 h, or 45 min under pressure.

cow_foot_cook:
  questions:
    - Temps de cuisson du pied de bœuf
    - Soften cow foot
    - How long for oxtail in a pressure cooker?
    - How long for cow foot in a pressure cooker?
    - Les pattes à la cocotte-minute
  fr: Grattez et lavez bien les morceaux. Le pied et la queue demandent 3 h à petit feu ou 1 h sous pression ; la peau sèche trempe une nuit au frais avant de bouillir.
  en: Scrape and wash the pieces well. Foot and tail need 3 h at a simmer or 1 h under pressure; dried skin should soak overnight in the fridge before boiling.

liver_cook:
  questions:
    - Comment cuire le foie ?
    - My liver is tough
    - How long to cook liver?
    - Soak liver in milk
    - Cook liver so it is not tough
  fr: "Retirez la membrane, tranchez fin et saisissez 3 à 4 min par face, jusqu’à ce qu’il soit cuit à cœur. Arrêtez aussitôt : il durcit ensuite."
  en: "Remove the membrane, slice thinly and sear for 3 to 4 min a side, until cooked through. Stop there: it toughens after that."

gizzard_cook:
  questions:
    - Nettoyer les gésiers
    - Soften gizzard
    - How long to boil gizzards?
    - Temps de cuisson pour bouillir les gésiers
    - La peau jaune du gésier
  fr: Ouvrez-les, videz-les et retirez la peau jaune. Faites-les frémir 45 à 60 min avant de les frire ou de les griller.
  en: Open and empty them and peel off the yellow lining. Simmer for 45 to 60 min before frying or grilling.

chicken_time:
  questions:
    - Temps de cuisson du poulet
    - How long to cook chicken?
    - Combien de temps le poulet au four ?
    - Oven temperature for chicken
    - Cuire le poulet au four
  fr: En morceaux, comptez 35 à 45 min en sauce ou au four à 200 °C ; entier, environ 80 min au four. Il doit atteindre 74 °C à cœur.
  en: In pieces, allow 35 to 45 min in a sauce or in the oven at 200 °C; whole, about 80 min in the oven. It must reach 74 °C inside.

chicken_hard:
  questions:
    - Attendrir un poulet dur
    - How long to cook hard chicken?
    - Cuire un poulet dur, bicyclette
    - Road runner is tough
    - Cuisson du poulet beldi
    - How long to cook kienyeji chicken?
  fr: Une volaille fermière doit mijoter à couvert 60 à 90 min, ou 25 min en cocotte-minute. Ne la faites frire ou griller qu’ensuite.
  en: A free-range or old bird needs to simmer covered for 60 to 90 min, or 25 min in a pressure cooker. Fry or grill it only after that.

chicken_crisp:
  questions:
    - Un poulet bien croustillant
    - Crispy fried chicken
  fr: Séchez bien la peau, ne serrez pas les morceaux et gardez l’huile vers 170 °C, ou le four à 210 °C. Égouttez sur une grille, sans couvrir.
  en: Dry the skin well, don’t crowd the pieces and keep the oil near 170 °C, or the oven at 210 °C. Drain on a rack, uncovered.

chicken_joint:
  questions:
    - Comment découper un poulet ?
    - Cut a chicken into pieces
  fr: Écartez les cuisses et coupez à l’articulation, puis faites de même pour les ailes. Détachez le dos et fendez la poitrine. Lavez ensuite planche, couteau et mains.
  en: Pull the legs outwards and cut through the joints, then do the same with the wings. Remove the back and split the breast. Then wash the board, the knife and your hands.

grill_embers:
  questions:
    - Réussir une grillade au charbon
    - Poulet brûlé mais cru
  fr: Attendez que les braises soient grises, sans flammes. Saisissez au-dessus, puis finissez sur le côté, à chaleur douce, jusqu’à cuisson à cœur. Trempez les piques en bois 30 min.
  en: Wait until the coals are grey, with no flames. Sear over them, then finish at the side on gentle heat until cooked through. Soak wooden skewers for 30 min.

stock_make:
  questions:
    - Comment faire un bouillon maison ?
    - Homemade stock
    - Stock from bones
  fr: Couvrez d’eau froide des légumes et des aromates, laissez frémir 45 min en écumant, puis filtrez. Salez seulement à l’emploi.
  en: Cover vegetables and aromatics with cold water, simmer for 45 min, skimming, then strain. Salt it only when you use it.
  options:
    - fr: Avec des os de poulet ou de bœuf, comptez 2 à 3 h.
      en: With chicken or beef bones, allow 2 to 3 h.

fish_clean:
  questions:
    - Comment nettoyer le poisson ?
    - How do I gut a fish?
    - Vider un poisson
    - Retirer les ouïes
    - Retirer les branchies
    - Remove the gills
  fr: Coupez les nageoires, grattez les écailles de la queue vers la tête, ouvrez le ventre et retirez les viscères et les ouïes sans percer le fiel. Rincez, séchez et nettoyez l’évier.
  en: Trim the fins, scrape the scales from tail to head, slit the belly and pull out the guts and gills without piercing the gall. Rinse, dry and clean the sink.

fish_fry:
  questions:
    - Comment frire le poisson ?
    - Le poisson colle à la poêle
    - Fish sticks
    - Crispy fish
    - Fish breaks when frying
    - Fried fish breaks
    - How long to fry fish?
  fr: Séchez-le très bien, chauffez l’huile jusqu’à ce qu’elle soit bien chaude et n’y touchez pas pendant 4 à 5 min. Retournez-le une seule fois. Un voile de farine aide.
  en: Pat it very dry, get the oil properly hot and leave it alone for 4 to 5 min. Turn it only once. A dusting of flour helps.

fish_in_sauce:
  questions:
    - Le poisson s’émiette dans la sauce
    - Fish falls apart
    - Temps de cuisson du poisson
    - Fish scatters in pepper soup
  fr: Faites-le dorer d’abord, ajoutez-le pour les 10 dernières minutes et secouez la marmite au lieu de remuer. Un poisson entier demande 15 à 25 min.
  en: Fry it lightly first, add it for the last 10 minutes and shake the pot instead of stirring. A whole fish needs 15 to 25 min.

fish_grill:
  questions:
    - Le poisson colle à la grille
    - How long to grill fish?
    - Secret du poisson braisé
  fr: Entaillez-le, séchez-le et huilez-le, puis posez-le sur une grille propre et très chaude. Comptez 8 à 10 min par face sur des braises sans flamme.
  en: Slash, dry and oil it, then lay it on a clean, very hot grill. Allow 8 to 10 min a side over embers with no flame.

catfish_slime:
  questions:
    - Le silure est gluant
    - How do I wash catfish?
    - Slimy fish skin
    - Retirer le gluant du poisson
  fr: Frottez-le au gros sel, ou arrosez-le d’eau très chaude quelques secondes, puis grattez et rincez à l’eau froide. La chair tiendra mieux aussi.
  en: Rub it with coarse salt, or pour hot water over it for a few seconds, then scrape and rinse in cold water. The flesh also holds together better.

stockfish_soften:
  questions:
    - How do I soften stockfish?
    - Tremper le stockfish
    - How long to cook stockfish?
    - Ramollir le poisson séché
    - How do I prepare stockfish?
  fr: Faites-le tremper au frigo 12 à 24 h en changeant l’eau, puis laissez-le frémir environ 1 h, ou 25 min en cocotte-minute.
  en: Soak it in the fridge for 12 to 24 h, changing the water, then simmer it for about 1 h, or 25 min in a pressure cooker.

salt_fish_desalt:
  questions:
    - Comment dessaler le poisson ?
    - Morue trop salée
    - Soak salt cod
    - Remove salt from fish
    - Combien de temps dessaler ?
    - Dessaler vite
    - Change the water for saltfish
    - Dried fish is too salty
    - Tremper le poisson salé
    - The dried bream is too salty
  fr: Rincez-le et laissez-le tremper 24 à 48 h au frigo, en changeant l’eau 3 fois par jour. Goûtez le plat avant de le saler.
  en: Rinse it and soak it in the fridge for 24 to 48 h, changing the water 3 times a day. Taste the dish before salting.

smoked_fish_prepare:
  questions:
    - Nettoyer le poisson fumé
    - Debone smoked fish
    - Enlever les arêtes du poisson fumé
    - Enlever les arêtes du fumé
    - It is smoked, how do I wash it?
  fr: Trempez le poisson fumé 10 min dans l’eau chaude. Ouvrez-le le long du dos, retirez la peau et l’arête centrale, puis cherchez les petites arêtes du bout des doigts.
  en: Soak smoked fish in hot water for 10 min. Open it along the back, remove the skin and backbone, then feel for small bones with your fingertips.

prawns_cook:
  questions:
    - Nettoyer les crevettes
    - How long to cook prawns?
    - Décortiquer les crevettes
    - Rubbery prawns
    - Devein prawns
    - Le fil noir sur le dos
  fr: "Décortiquez-les et retirez le fil noir du dos. Elles cuisent en 3 à 4 min : arrêtez dès qu’elles sont roses et opaques."
  en: "Shell them and pull out the dark vein along the back. They cook in 3 to 4 min: stop as soon as they are pink and opaque."

snails_clean:
  questions:
    - Comment laver les escargots ?
    - Remove slime from snails
    - How long to cook snails?
    - Enlever la bave des escargots
  fr: "Avec des gants, sortez-les de la coquille, videz-les et frottez-les au gros sel et au citron jusqu’à ce qu’ils ne glissent plus. Faites-les bouillir environ 30 min : jamais crus."
  en: "Wearing gloves, shell and gut them, then scrub with coarse salt and lime until no longer slippery. Boil for about 30 min: never eat them raw."

octopus_tender:
  questions:
    - Attendrir le poulpe
    - How long to cook octopus?
    - Tenderise octopus and squid
  fr: "Le poulpe doit frémir 45 à 60 min. Le calamar se cuit soit 2 min à feu vif, soit 40 min à feu doux : entre les deux, il est caoutchouteux."
  en: "Octopus needs to simmer for 45 to 60 min. Squid takes either 2 min on high heat or 40 min on low: in between it is rubbery."

crab_cook:
  questions:
    - Nettoyer le crabe
    - How long to cook crab?
  fr: Achetez-le vivant ou surgelé. Brossez-le, faites-le bouillir 15 à 20 min et retirez les branchies grises avant de servir.
  en: Buy it live or frozen. Scrub it, boil it for 15 to 20 min and remove the grey gills before serving.

egg_boil:
  questions:
    - Temps de cuisson d’un œuf
    - How long to boil an egg?
    - Combien de temps pour un œuf dur ?
    - How to boil eggs
    - Un œuf mollet
    - Garder le jaune coulant
  fr: "Dans l’eau bouillante : 6 min pour un œuf mollet, 10 min pour un œuf dur. Servez-les durs aux jeunes enfants, aux femmes enceintes et aux personnes fragiles."
  en: "In boiling water: 6 min for soft-boiled, 10 min for hard-boiled. Serve them hard to young children, pregnant women and anyone frail."

egg_peel:
  questions:
    - Comment écaler un œuf ?
    - Boiled eggs are hard to peel
    - Shells stick when I peel
  fr: Plongez-les 5 min dans l’eau très froide dès la fin de la cuisson, fendillez la coquille et écalez sous l’eau, par le gros bout.
  en: Put them in very cold water for 5 min straight after boiling, crack the shell all over and peel under water, from the wide end.

omelette_fluffy:
  questions:
    - Une omelette moelleuse
    - My omelette sticks
    - Les œufs collent à la poêle
  fr: Battez bien les œufs, chauffez la poêle avant d’y mettre l’huile, puis cuisez à feu moyen en ramenant les bords vers le centre.
  en: Beat the eggs well, heat the pan before adding oil, then cook on medium heat, drawing the edges to the centre.

meatballs_hold:
  questions:
    - Mes boulettes se défont
    - My meatballs fall apart
    - Les boulettes de poisson se cassent
    - La kefta se défait
    - Kofta falls apart
  fr: Pressez bien les ingrédients humides, malaxez avec un peu de chapelure et laissez 20 min au frigo. Posez-les dans une sauce frémissante, sans remuer au début.
  en: Squeeze wet ingredients dry, knead in a few breadcrumbs and chill for 20 min. Lower them into a gently simmering sauce and don’t stir at first.

meat_season:
  questions:
    - Comment assaisonner la viande ?
    - How do I season chicken?
    - Comment assaisonner le poisson ?
  fr: "Entaillez, salez et frottez avec des aromates pilés, puis laissez au frigo : 30 min pour le poisson, 2 h au moins pour la viande."
  en: "Slash it, salt it and rub it with pounded aromatics, then leave it in the fridge: 30 min for fish, at least 2 h for meat."
  options:
    - fr: Ail, gingembre, oignon et poivre font une bonne base.
      en: Garlic, ginger, onion and black pepper make a good base.

fish_muddy:
  questions:
    - Le poisson a un goût de vase
    - My fish tastes muddy
    - Fishy taste
    - Muddy smell
    - Muddy taste
  fr: Retirez les ouïes, le sang le long de l’arête et la membrane noire du ventre, puis frottez au sel et au citron et rincez après 15 min.
  en: Remove the gills, the blood along the spine and the black belly lining, then rub with salt and lemon and rinse after 15 min.

fish_fillet:
  questions:
    - Enlever les arêtes du poisson
    - How to fillet a fish
    - Lever les filets
  fr: "Incisez derrière la tête, puis suivez l’arête centrale jusqu’à la queue avec un couteau souple. Passez le doigt sur la chair et retirez à la pince les petites arêtes qui restent."
  en: "Cut in behind the head, then follow the backbone to the tail with a flexible knife. Run a finger over the flesh and pull out the small bones that are left with tweezers."

turkey_roast:
  questions:
    - Temps de cuisson de la dinde
    - How long to roast a turkey?
  fr: "Entière et décongelée, comptez environ 40 min par kilo à 180 °C, jusqu’à 74 °C au plus épais de la cuisse. Laissez-la reposer 30 min."
  en: "Whole and fully thawed, allow about 40 min a kilo at 180 °C, until the thickest part of the thigh reaches 74 °C. Rest it for 30 min."
