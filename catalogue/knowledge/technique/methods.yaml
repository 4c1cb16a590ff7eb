bake_not_fry:
  questions:
    - Bake instead of frying
    - Au four plutôt que frit ?
    - Au four pour moins de gras
    - Can I do them in the oven instead?
    - Frire ou cuire au four ?
  fr: "Le four convient à tout ce qui se tient seul : morceaux, bâtonnets, chaussons. Huilez-les, espacez-les sur une plaque et cuisez à 200 °C en les retournant, environ 20 min pour les petites pièces et 40 min pour les grosses. Vérifiez le centre. Une pâte liquide, elle, s’étale : il lui faut un plat creux."
  en: "The oven suits anything that holds its shape: pieces, sticks, filled pastries. Oil them, space them on a tray and bake at 200 °C, turning once, for about 20 min if small and 40 min if large. Check the centre. A wet batter spreads, so it needs a tin."

pastries_bake:
  questions:
    - Samoussas au four
    - Can I bake samosas instead of frying?
    - Bricks au four
    - How long to bake meat pies?
    - Spring rolls in the oven
    - Nems au four
  fr: Comptez 20 à 25 min à 200 °C pour les feuilles fines, badigeonnées d’huile et retournées à mi-cuisson. Les chaussons en pâte épaisse demandent 30 à 35 min à 180 °C. La farce doit être déjà cuite et froide.
  en: Allow 20 to 25 min at 200 °C for thin wrappers, brushed with oil and turned halfway. Pies in thick pastry need 30 to 35 min at 180 °C. The filling should already be cooked and cold.

deep_fry:
  questions:
    - What is shallow frying?
    - Shallow fry or deep fry?
    - Réussir un bain de friture
    - How do I deep fry in a pot?
  fr: "Pour une grande friture, remplissez une marmite d’huile au tiers et chauffez-la à 175 °C : les morceaux y flottent. À la poêle, l’huile arrive seulement à mi-hauteur et on les retourne. Dans les deux cas, séchez-les, faites de petites fournées et restez devant le feu."
  en: To deep-fry, fill a pot a third full of oil and heat it to 175 °C, so that the pieces float. To shallow-fry, the oil comes only halfway up them and you turn them over. Either way, dry them first, fry small batches and stay by the stove.

fried_crisp:
  questions:
    - Comment les avoir bien croustillants ?
    - Why are they never crispy?
    - Croquant dehors et mou dedans
    - They go limp
  fr: "C’est l’humidité qui ramollit : séchez bien les morceaux et faites-les frire par petites fournées, vers 175 °C. Égouttez sur une grille, sans empiler ni couvrir. S’ils ont ramolli, 5 à 8 min au four à 200 °C leur rendent du croustillant."
  en: Moisture is what softens them, so dry the pieces well and fry small batches at about 175 °C. Drain on a rack, without stacking or covering. If they have gone limp, 5 to 8 min in the oven at 200 °C crisps them again.

frying_batter:
  questions:
    - The batter slides off
    - La pâte à frire ne tient pas
    - La panure se décolle
    - Faut-il fariner avant de frire ?
    - Flour it before frying?
    - Flour it first or not?
  fr: "Séchez les morceaux et passez-les dans un voile de farine : l’enrobage y adhère et l’huile saute moins. La pâte doit napper la cuillère. Plongez-les un à un dans l’huile chaude et laissez prendre 1 min avant d’y toucher."
  en: "Dry the pieces and dust them with flour: the coating grips it and the oil spits less. The batter should coat a spoon. Lower them one at a time into hot oil and let them set for 1 min before touching them."

lid_on_off:
  questions:
    - Faut-il couvrir la marmite ?
    - Should I cover my stew?
    - Avec ou sans couvercle ?
    - Cuire la sauce à couvert ou pas ?
  fr: Couvrez pour attendrir et garder le liquide ; découvrez pour épaissir ou faire dorer. Un couvercle entrouvert limite les projections tout en laissant réduire. Les feuilles de manioc, elles, doivent bouillir à découvert.
  en: Cover the pot to tenderise and keep liquid in; uncover it to thicken or brown. A lid set ajar limits splashes while the sauce still reduces. Cassava leaves must boil uncovered.

top_up_water:
  questions:
    - J’ajoute de l’eau froide ou chaude ?
    - Je rajoute de l’eau froide ou chaude ?
    - Add hot water or cold?
    - The water has dried up
    - La marmite a séché
    - Can I add more water to the pot?
  fr: "En cours de cuisson, ajoutez de l’eau chaude : la froide arrête l’ébullition et rallonge le temps. Versez-la le long de la paroi, une louche à la fois. N’en versez jamais dans une marmite où il ne reste que de l’huile brûlante."
  en: Top up with hot water, since cold stops the simmer and lengthens the cooking. Pour it down the side, a ladle at a time. Never pour it into a pot that holds only very hot oil.

sauce_reduce:
  questions:
    - Que veut dire faire réduire une sauce ?
    - Faire évaporer l’eau de la sauce
    - Boil down a sauce
    - What does reduce the sauce mean?
    - Comment faire réduire une sauce ?
  fr: Faire réduire, c’est laisser bouillonner sans couvercle pour que l’eau s’évapore, souvent 10 à 20 min. Une marmite large va plus vite. Salez à la fin, car le goût se concentre.
  en: To reduce is to let it bubble uncovered so that water evaporates, often for 10 to 20 min. A wide pot is quicker. Salt at the end, as the flavour concentrates.

skim_foam:
  questions:
    - Should I skim the foam?
    - Faut-il écumer le bouillon ?
    - La mousse grise au-dessus
    - Scum on boiling meat
  fr: "La mousse du début de cuisson est sans danger : ce sont des protéines et de l’amidon. Retirez-la à la cuillère si vous voulez un bouillon clair. En revanche, un plat qui mousse à froid a fermenté et se jette."
  en: "The foam that rises early in cooking is harmless: it is protein and starch. Spoon it off if you want a clear broth. A dish that froths while cold, though, has fermented and must be thrown away."

oil_rises:
  questions:
    - L’huile remonte, c’est normal ?
    - Oil floating on top, is that normal?
    - Quand l’huile remonte, c’est cuit ?
    - How do I know my stew is ready?
  fr: "Une huile qui remonte en fin de cuisson est bon signe : l’eau s’est évaporée et la base est cuite. Vérifiez aussi que les morceaux sont tendres à cœur. Mélangez-la à la sauce, ou retirez le surplus à la cuillère."
  en: "Oil rising towards the end is a good sign: the water has cooked off and the base is done. Check too that the pieces are tender right through. Stir it back in, or spoon off the excess."

braise:
  questions:
    - Différence entre braiser et mijoter
    - Pourquoi toujours braiser, ça veut dire quoi ?
  fr: En Afrique de l’Ouest et centrale, braiser veut dire griller sur des braises, après une marinade. Dans les livres européens, c’est dorer, puis cuire longtemps à couvert dans un peu de liquide.
  en: In West and Central Africa, braised means marinated and grilled over embers. In European cookery books, it means browned, then cooked slowly under a lid in a little liquid.

stir_fry:
  questions:
    - C’est quoi faire sauter ?
    - How do I stir fry?
    - Faire sauter des légumes
    - Comment utiliser un wok ?
    - Stir fry vegetables
  fr: Faire sauter, c’est cuire vite, à feu vif, avec peu d’huile et en remuant. Coupez tout en petits morceaux avant d’allumer et commencez par les plus fermes. Ne remplissez pas la poêle, sinon tout bout dans son jus.
  en: To stir-fry is to cook fast on high heat with little oil, keeping the food moving. Cut everything small before you start and put the firmest pieces in first. Don’t fill the pan, or it all stews in its own juice.

wet_dry_fry:
  questions:
    - What is wet fry?
    - What do wet fry and dry fry mean?
    - C’est quoi le dry fry ?
  fr: Au Kenya, les deux désignent des morceaux déjà cuits, puis revenus avec oignon, tomate et épices. Le wet fry garde un peu de sauce ; le dry fry cuit jusqu’à ce qu’elle ne fasse plus qu’enrober les morceaux.
  en: In Kenya, both mean pieces that are cooked first, then fried with onion, tomato and spices. A wet fry keeps a little gravy; a dry fry is cooked until it only coats the pieces.

al_dente:
  questions:
    - What does al dente mean?
    - Des pâtes al dente
  fr: Al dente veut dire cuit, mais encore un peu ferme sous la dent. Goûtez 1 à 2 min avant le temps indiqué sur le paquet.
  en: Al dente means cooked but still a little firm to the bite. Taste 1 to 2 min before the time on the packet.

slake:
  questions:
    - Que veut dire délayer ?
    - What is a slurry?
    - Comment délayer la farine ?
  fr: "Délayer, c’est mélanger une poudre ou une pâte avec un peu de liquide, jusqu’à ce qu’elle soit lisse, avant de la verser dans la marmite. Pour une farine ou une fécule, prenez de l’eau froide : la chaude fait des grumeaux."
  en: "It means mixing a powder or paste with a little liquid until smooth before it goes into the pot. For flour or starch, use cold water: hot water makes lumps."

fold_in:
  questions:
    - What does fold in mean?
    - Que veut dire incorporer ?
    - Incorporer les blancs en neige
  fr: C’est mélanger sans chasser l’air. Plongez la spatule au centre, soulevez la pâte par-dessus et tournez le bol. Arrêtez dès que le mélange est uniforme.
  en: It means mixing without knocking the air out. Cut down through the middle with a spatula, lift the mixture over and turn the bowl. Stop as soon as it looks even.

knife_cuts:
  questions:
    - C’est quoi une julienne ?
    - What does finely chopped mean?
    - Différence entre émincer et hacher
    - C’est quoi une brunoise ?
    - Pourquoi toujours émincer, ça veut dire quoi ?
  fr: Émincer, c’est couper en tranches fines ; hacher ou ciseler, en tout petits morceaux. Les dés font environ 1 cm, la brunoise est bien plus petite et la julienne ressemble à des allumettes. Des morceaux égaux cuisent en même temps.
  en: To slice is to cut thin, flat pieces; to chop finely is to cut very small ones. Dice are about 1 cm across, brunoise is much smaller and julienne looks like matchsticks. Even pieces cook at the same speed.

season_to_taste:
  questions:
    - What does season to taste mean?
    - Rectifier l’assaisonnement
    - Adjust the seasoning
  fr: C’est goûter en fin de cuisson et ajouter ce qui manque. Allez-y par pincées, remuez, puis goûtez de nouveau avec une cuillère propre.
  en: It means tasting once the food is cooked and adding what is missing. Go a pinch at a time, stir, then taste again with a clean spoon.

altitude:
  questions:
    - Is it the altitude?
    - Cuisiner en altitude
    - Cooking in Addis takes longer
  fr: "En altitude, l’eau bout à plus basse température : vers 94 °C à Nairobi ou Johannesburg, 92 °C à Addis-Abeba. Tout ce qui bout demande donc plus de temps et d’eau, et la cocotte-minute aide beaucoup. Les pâtes levées, elles, gonflent plus vite."
  en: "At altitude, water boils at a lower temperature: about 94 °C in Nairobi or Johannesburg and 92 °C in Addis Ababa. Anything boiled needs more time and water, and a pressure cooker helps a lot. Doughs, though, rise faster."

beginner_tips:
  questions:
    - Je débute en cuisine
    - Cooking tips for a beginner
    - Apprendre à cuisiner
    - How do I learn to cook?
    - Conseils pour débutant
  fr: "Commencez par trois bases : un riz blanc, une sauce tomate et des légumes sautés. Lisez toute la recette et coupez tout avant d’allumer. Restez à feu moyen, salez peu à peu et goûtez à la fin."
  en: "Start with three basics: plain rice, a tomato sauce and fried vegetables. Read the whole recipe and chop everything before you light the stove. Stay on medium heat, salt gradually and taste at the end."

chilli_split:
  questions:
    - Mild for the kids and spicy for us
    - Pimenté pour les adultes, pas pour les enfants
    - Mettre le piment à part
  fr: Cuisez le plat sans piment et prélevez d’abord la part des enfants. Ajoutez-le ensuite au reste pour 5 min, ou servez une sauce pimentée à table.
  en: Cook the dish without chilli and take out the children’s share first. Then add it to the rest for 5 min, or serve a hot sauce at the table.

vegetables_hide:
  questions:
    - Cacher les légumes dans une sauce
    - How do I hide vegetables?
    - Faire manger des légumes aux enfants
  fr: "Cuisez carotte, courge ou courgette dans la sauce tomate, puis mixez bien lisse. Commencez par une petite quantité. Continuez à en proposer aussi en morceaux, sans forcer : il faut souvent de nombreux essais."
  en: "Cook carrot, pumpkin or courgette in the tomato sauce, then blend it smooth. Start with a small amount. Keep offering them in pieces too, without pressure: it often takes many tries."

leaf_parcels:
  questions:
    - How do I wrap moi moi in leaves?
    - Comment plier les feuilles de bananier ?
    - Attacher les paquets de feuilles
    - My parcel is leaking
    - L’eau est entrée dans mes paquets
    - Emballer le koki
  fr: Superposez 2 feuilles assouplies, formez un cornet et repliez la pointe. Remplissez aux deux tiers, rabattez le haut et liez au besoin avec une ficelle de coton. Posez les paquets sur un lit de tiges, au-dessus de l’eau ; si l’un fuit, doublez-le d’une autre feuille.
  en: Overlap 2 softened leaves, shape a cone and fold the tip back. Fill it two-thirds, fold the top over and tie with cotton string if needed. Stand the parcels on a bed of stalks above the water; if one leaks, wrap it in another leaf.

flour_toast:
  questions:
    - Griller la semoule
    - How do I toast flour?
    - Griller la farine
    - Torréfier la semoule
  fr: "Remuez-la sans arrêt dans une poêle large et sèche, à feu moyen-doux, 10 à 15 min. Dès qu’elle est blonde et parfumée, versez-la dans un plat : elle continuerait à foncer dans la poêle."
  en: Stir it constantly in a wide, dry pan on medium-low heat for 10 to 15 min. Once it is golden and fragrant, tip it into a dish, as it would keep darkening in the pan.

breadcrumbs_make:
  questions:
    - Comment faire de la chapelure ?
    - Homemade breadcrumbs
  fr: Séchez des tranches de pain rassis, sans moisissure, 20 min au four à 150 °C. Laissez refroidir, puis pilez ou mixez et rangez en bocal.
  en: Dry slices of stale, mould-free bread in the oven at 150 °C for 20 min. Let them cool, then pound or blend them and keep in a jar.
