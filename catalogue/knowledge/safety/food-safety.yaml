raw_cassava:
  questions:
    - Peut-on manger le manioc cru ?
    - Is cassava poisonous?
    - Manioc amer
    - Cyanide in cassava
    - Eau de cuisson du manioc
  fr: "Jamais cru : il est toxique, car il libère du cyanure. Épluchez le manioc doux, ôtez la fibre centrale et faites-le bouillir au moins 20 min, jusqu’à ce qu’il soit tendre. Cuit à part, son eau se jette. Seul le manioc doux peut cuire dans une sauce que l’on mange ; le plus sûr reste de le bouillir d’abord à part. Bouillir ne suffit pas pour le manioc amer : il lui faut plusieurs jours de rouissage ou de fermentation."
  en: "Never raw: it is toxic, because it releases cyanide. Peel and core sweet cassava, then boil it for at least 20 min, until soft. When it is boiled on its own, discard the water. Only sweet cassava may cook in a stew whose liquid is eaten; boiling it apart first is safest. Boiling is not enough for bitter cassava, which needs several days of soaking or fermenting."

wash_chicken:
  questions:
    - Faut-il laver le poulet ?
    - Should I wash raw meat?
    - Laver la viande
    - Wash chicken with vinegar
    - Laver le poulet au citron
    - Rinse chicken with lemon and vinegar
    - Laver la viande avant de congeler
  fr: "Mieux vaut non : les éclaboussures répandent les bactéries, et seule la cuisson les tue, pas le citron ni le vinaigre. Essuyez avec du papier. S’il faut ôter des saletés, faites-le dans une bassine, puis lavez tout au savon."
  en: "Better not: splashes spread bacteria, and only cooking kills them, not lemon or vinegar. Wipe it with paper. If there is dirt to remove, do it in a bowl, then wash everything with soap."

chicken_done:
  questions:
    - Savoir si le poulet est cuit
    - Chicken temperature inside
    - Poulet encore rose
    - My chicken is pink
    - Température du poulet
    - Is undercooked chicken safe?
    - Poulet rouge à l’os
    - Blood in my cooked chicken
    - Du sang dans le poulet
    - Température de la volaille
  fr: "Il doit atteindre 74 °C au plus épais. Sans thermomètre, piquez près de l’os : le jus doit être clair et la chair ne plus être rose. Dans le doute, prolongez."
  en: "It must reach 74 °C at the thickest part. Without a thermometer, pierce it near the bone: the juices should run clear, with no pink flesh. If in doubt, cook it longer."

meat_done:
  questions:
    - Savoir si la viande est cuite
    - Safe temperature for meat
    - Température de la viande
    - Pink pork
    - Is pink mince safe?
  fr: Visez 71 °C à cœur pour la viande hachée, les saucisses et le porc, et au moins 63 °C avec 3 min de repos pour une pièce de bœuf ou de mouton. Crue, elle peut transmettre bactéries et parasites.
  en: Aim for 71 °C inside for mince, sausages and pork, and at least 63 °C with a 3 min rest for a cut of beef or lamb. Raw meat can carry bacteria and parasites.

fish_done:
  questions:
    - Savoir si le poisson est cuit
    - Can I eat raw fish?
  fr: "La chair doit être opaque et se détacher de l’arête, soit 63 °C à cœur. Ne mangez pas cru un poisson du marché, surtout d’eau douce : il peut porter des parasites."
  en: "The flesh should be opaque and flake from the bone, which is 63 °C inside. Don’t eat market fish raw, above all freshwater fish: it can carry parasites."

thaw_safely:
  questions:
    - Comment décongeler ?
    - Defrost chicken quickly
    - Décongeler la viande
    - Thaw fish
    - Thaw meat on the counter
    - Décongeler sans micro-ondes
    - Defrost without a microwave
    - Décongeler à l’eau chaude
    - Thaw in the sun
    - Décongeler au soleil
    - Quickest way to thaw
    - Safest way to thaw
    - Thaw prawns
    - Décongeler d’abord ?
    - Mon poulet est encore congelé
    - Sortir la viande du congélateur pour demain
    - Take the meat out of the freezer for tomorrow
  fr: Au frigo, la veille. Pour aller vite, plongez le sachet fermé dans l’eau froide changée toutes les 30 min, ou prenez le micro-ondes, puis cuisez aussitôt. Jamais à température ambiante ni à l’eau chaude.
  en: In the fridge, overnight. To go faster, put the sealed bag in cold water changed every 30 min, or use the microwave, then cook at once. Never at room temperature or in hot water.

refreeze:
  questions:
    - Peut-on recongeler ?
    - Refreeze thawed meat
    - Recongeler du poisson décongelé
    - Refreeze chicken
    - Refreeze after a power cut
    - Déjà décongelé, je peux recongeler ?
    - Refreeze mince thawed in the fridge
    - Recongeler une fois cuit
  fr: "Ne recongelez pas un produit décongelé à l’air, à l’eau ou au micro-ondes. Cuisez-le d’abord : le plat cuit, lui, peut se congeler une fois. Ce qui est resté bien froid et garde des cristaux de glace peut se recongeler ; jetez ce qui est resté tiède plus de 2 h."
  en: "Don’t refreeze food that thawed in the open, in water or in the microwave. Cook it first: the cooked dish can then be frozen once. Food that stayed cold and still has ice crystals can be refrozen; discard any that was warm for over 2 hours."

cook_from_frozen:
  questions:
    - Cuire sans décongeler
    - Can I cook frozen chicken?
    - Mettre le poisson sans le décongeler
    - Enfourner congelé ou décongelé ?
  fr: De petits morceaux peuvent cuire sans décongeler, en sauce ou au four, avec moitié plus de temps et 74 °C à cœur. Décongelez toujours une volaille entière, et ne jetez rien de givré dans la friture.
  en: Small pieces can be cooked from frozen, in a sauce or the oven, with half as much time again and 74 °C inside. Always thaw a whole bird, and never drop anything icy into hot oil.

left_out:
  questions:
    - La sauce est restée dehors toute la nuit
    - Food left out
    - Viande restée hors du frigo
    - Meat left out
    - J’ai oublié la sauce dehors
    - How long can food stay out?
    - Raw meat left out
    - Restée sur la table toute la nuit
    - La marmite peut rester dehors ?
    - How long can it sit out?
    - On the counter since last night
    - Un plat peut rester tiède combien d’heures ?
    - Laisser refroidir dehors toute la nuit
    - Le lait est resté dehors
    - I forgot the chicken on the side
    - Resté dans l’évier
    - Left out, is it safe?
    - Poisson resté dehors
    - Beans left out overnight
    - The stew was not in the fridge
    - I forgot the chicken for hours, is it still safe?
    - Fish left out
    - Smoked fish left out
    - Milk left out
    - Prawns left out
    - Yoghurt left out
    - Cooked yam left out
    - Boiled eggs left out
    - Juice left out
    - Pasta left out
    - Cooked food left out
  fr: "Jetez tout plat cuit ou aliment périssable resté plus de 2 h à température ambiante, ou 1 h par forte chaleur, même s’il paraît bon : le cuire ou le réchauffer ne détruit pas toutes les toxines des bactéries."
  en: "If cooked or perishable food has spent over 2 hours at room temperature, or 1 hour in strong heat, throw it away, even if it seems fine: cooking or reheating it does not destroy every bacterial toxin."

power_cut:
  questions:
    - Coupure de courant et frigo
    - Power cut and my freezer
    - Viande après une coupure
    - Is food safe after a power cut?
    - Power cut and meat gone bad
    - Is stew still safe after a power cut?
    - Coupure et congélateur
    - Power cut, is it still good?
    - Le congélateur est éteint
    - Viande dans le congélateur éteint
    - Congélateur éteint, la viande est encore bonne ?
    - Le frigo est resté débranché
    - The freezer was switched off
    - The fridge was unplugged
    - The freezer door was left open
    - La porte du frigo est restée ouverte
    - ZESA went, is the meat in the freezer fine?
    - There are still ice crystals
    - Il reste des cristaux de glace
    - Milk after a power cut
    - Le congélateur tient combien d’heures sans courant ?
    - La viande tient combien de temps, congélateur éteint ?
    - Meat still has ice on it
    - Fish after a power cut
    - Rice after a power cut
    - Stew after a power cut
    - Eggs after a power cut
    - Prawns after a power cut
    - Beans after a power cut
    - La viande a dégelé pendant la coupure
    - Thawed in a power cut
    - Le congélateur a décongelé pendant les vacances
  fr: Portes fermées, le frigo tient 4 h et un congélateur plein 48 h, ou 24 h à moitié plein. Ce qui a encore des cristaux de glace peut se recongeler. Jetez le frais resté tiède plus de 2 h.
  en: With the doors shut, a fridge holds for 4 hours and a full freezer for 48, or 24 if half full. Food that still has ice crystals can be refrozen. Discard perishables left warm for over 2 hours.

spoiled_sauce:
  questions:
    - Savoir si la sauce est gâtée
    - My soup is foaming
    - Ma sauce sent mauvais
    - Leftovers gone off
    - Bubbles on top, is it spoilt?
    - Yesterday’s beans have bubbles
    - My soup has gone sour overnight
    - Cooked beans smell bad
    - La sauce froide a des bulles
    - Is my egusi soup still good?
    - La sauce arachide est encore bonne ?
    - Is ogbono soup still good?
    - My stew smells sour
    - Savoir si la sauce d’hier a tourné
    - Comment savoir si une sauce a tourné ?
  fr: "Une odeur aigre, des bulles à froid, un voile ou une texture gluante inhabituelle : jetez sans goûter. La refaire bouillir ne la rend pas sûre."
  en: "A sour smell, bubbles when cold, a film or an unusual sliminess: throw it away without tasting. Boiling it again does not make it safe."

spoiled_meat:
  questions:
    - Savoir si la viande est avariée
    - My chicken smells
    - La viande sent mauvais
    - Has this fish gone off?
    - Slimy chicken
    - Le poisson sent l’ammoniaque
    - La viande est gluante
    - Meat is sticky and smells
    - Meat smells sour
    - Fish smells sour
    - Le poisson a une odeur forte
    - Fish is green inside
    - La viande sent bizarre
    - The meat smells funny
  fr: "Une odeur aigre ou d’ammoniaque, une surface poisseuse ou des reflets verts : jetez. Ni le lavage, ni les épices, ni la cuisson ne la rendent sûre."
  en: "A sour or ammonia smell, a tacky surface or a green tinge: throw it away. No washing, spicing or cooking makes it safe."

egg_fresh:
  questions:
    - Savoir si un œuf est encore bon
    - Is this egg fresh?
    - Un œuf qui flotte
    - My egg floats
    - Tester un œuf
    - Mes œufs sont encore bons ?
  fr: "Plongez-le dans l’eau : frais, il reste au fond ; s’il flotte, il est vieux, jetez-le. Cassez-le à part et écartez tout œuf fêlé ou malodorant."
  en: "Put it in water: a fresh one sinks; if it floats, it is old, so discard it. Crack it into a separate bowl and reject any that is cracked or smells."

raw_egg:
  questions:
    - Peut-on manger des œufs crus ?
    - Is raw dough safe?
    - Are runny eggs safe?
  fr: "L’œuf cru peut porter des salmonelles : cuisez-le bien, surtout pour les enfants, les femmes enceintes et les personnes fragiles. Ne lavez pas les œufs avant de les ranger, et ne goûtez pas la pâte crue."
  en: "Raw egg can carry salmonella: cook it well, above all for children, pregnant women and anyone frail. Don’t wash eggs before storing them, and don’t taste raw dough."

mould:
  questions:
    - Il y a du moisi
    - Can I eat mouldy bread?
    - Enlever la moisissure de la sauce
    - Mould on smoked fish
    - Du moisi sur la pâte
    - Du moisi dessus, je gratte ?
    - Le concentré de tomate a moisi
    - La harissa a moisi
    - Mould on jam
    - Mouldy tomatoes
    - Mouldy garri
    - Mouldy fruit
    - Du moisi sur le yaourt
    - Mouldy rice
    - Scrape off the mould
    - Du moisi sur un pot
    - How do I tell if it is mouldy?
    - Mouldy flour
    - Mould on meat
    - Mould on stew
    - Fuzzy spots on my stew
  fr: "Jetez tout : la moisissure s’étend plus loin qu’on ne le voit et ses toxines résistent à la cuisson. Lavez bien le récipient."
  en: "Throw it all away: mould spreads further than you can see and its toxins survive cooking. Wash the container well."

aflatoxin:
  questions:
    - Arachides moisies
    - Mouldy maize
    - C’est quoi l’aflatoxine ?
    - What is aflatoxin?
    - Graines moisies, je trie ?
    - Smells stale, aflatoxin?
    - Mouldy egusi
    - Avoid aflatoxin
    - Groundnuts taste bitter
  fr: Les arachides et le maïs moisis peuvent contenir de l’aflatoxine, un poison du foie que la cuisson ne détruit pas. Si vous voyez du moisi, jetez tout le lot, car trier ne suffit pas. Stockez les grains sains au sec.
  en: Mouldy peanuts and maize can hold aflatoxin, a liver poison that cooking does not destroy. If you see mould, discard the whole batch, as sorting is not enough. Store sound kernels dry.

green_potato:
  questions:
    - Pommes de terre germées
    - Green potatoes
    - Sprouted potatoes
    - Pomme de terre verte
    - Are sprouting potatoes safe?
    - Green potatoes, ok to eat?
    - Sprouted potatoes gone bad
    - My potatoes have turned green, can we still eat them?
    - Mes pommes de terre ont verdi, on peut encore les manger ?
    - Mes pommes ont germé et sont vertes
  fr: Le vert et les germes contiennent de la solanine, toxique même cuite. Retirez largement de petits germes ; jetez un tubercule vert, mou ou amer.
  en: Green parts and sprouts hold solanine, which is toxic even when cooked. Cut small sprouts out generously; discard a green, soft or bitter potato.

raw_beans:
  questions:
    - Les haricots crus sont-ils toxiques ?
    - Are undercooked beans safe?
    - Raw beans
    - Haricots dangereux
  fr: Crus ou mal cuits, surtout les rouges, ils contiennent une lectine toxique. Faites-les tremper, jetez l’eau, faites bouillir fort 10 min au moins, puis cuisez jusqu’à tendreté.
  en: Raw or undercooked, kidney beans above all, they hold a toxic lectin. Soak them, discard the water, boil hard for at least 10 min, then cook until tender.

raw_taro:
  questions:
    - Peut-on manger le taro cru ?
    - Cocoyam makes my throat itch
    - Le taro gratte
    - Can I eat raw yam?
  fr: "Ne les mangez jamais crus : leurs cristaux d’oxalate irritent la bouche. Cuisez le taro et le macabo au moins 20 min, jusqu’à ce que le cœur soit tendre, et leurs feuilles au moins 30 min, davantage si cela gratte encore. Le taro sauvage reste toxique même cuit. Si la gorge gonfle, appelez les secours."
  en: "Never eat them raw: their oxalate crystals irritate the mouth. Cook taro and cocoyam for at least 20 min, until tender right through, and their leaves for at least 30 min, longer if they still itch. Wild taro stays toxic even when cooked. If the throat swells, call emergency services."

reuse_oil:
  questions:
    - Réutiliser l’huile de friture
    - How many times can I reuse oil?
    - Jeter l’huile usagée
    - Dispose of used oil
    - How many times can I reuse it?
    - The oil has turned dark
    - Quand changer l’huile de friture ?
    - L’huile est devenue noire
  fr: Filtrée et gardée à l’ombre, elle sert 2 ou 3 fois. Si elle est foncée, mousse ou sent le rance, jetez-la dans une bouteille fermée, pas dans l’évier.
  en: Strained and kept in the dark, it can be used 2 or 3 times. If it is dark, foams or smells rancid, discard it in a closed bottle, not down the sink.

oil_fire:
  questions:
    - L’huile a pris feu
    - My pan is on fire
    - Grease fire
  fr: Jamais d’eau ! Coupez le feu, couvrez avec un couvercle en métal et ne déplacez pas la marmite. Si les flammes persistent, sortez tous et appelez les pompiers.
  en: Never use water! Turn off the heat, cover with a metal lid and don’t move the pot. If the flames persist, get everyone out and call the fire service.

skin_burn:
  questions:
    - Je me suis brûlé la main
    - Hot oil burned my skin
    - Brûlure à l’huile chaude
    - Burned with boiling water
  fr: Passez la brûlure sous l’eau fraîche 20 min, retirez les bagues et couvrez d’un linge propre. Ni glace, ni gras, ni dentifrice. Si elle est étendue ou profonde, au visage, aux mains ou chez un enfant, consultez en urgence.
  en: Hold the burn under cool running water for 20 min, remove rings and cover it with something clean. No ice, grease or toothpaste. If it is large or deep, on the face or hands, or on a child, get urgent medical care.

knife_cut:
  questions:
    - Je me suis coupé le doigt
    - I cut my hand with a knife
  fr: Appuyez fort avec un linge propre pendant 10 min, puis rincez et couvrez. Si la plaie est profonde ou saigne encore, allez aux urgences.
  en: Press hard with a clean cloth for 10 min, then rinse and cover it. If the wound is deep or still bleeding, get emergency care.

chilli_eyes:
  questions:
    - Du piment dans les yeux
    - Pepper is burning my eye
  fr: Lavez-vous les mains, retirez vos lentilles de contact et rincez l’œil à l’eau propre 15 min, sans frotter. Si la douleur ou la vue trouble persiste, consultez.
  en: Wash your hands, take out contact lenses and rinse the eye with clean water for 15 min, without rubbing. If pain or blurred sight persists, get medical care.

gas_leak:
  questions:
    - Ça sent le gaz
    - I smell gas
    - Fuite de gaz
    - Gas leak
  fr: Fermez la bouteille, ouvrez portes et fenêtres et sortez. Aucune flamme, aucun interrupteur. Appelez les pompiers ou le fournisseur depuis l’extérieur.
  en: Shut off the cylinder, open doors and windows and go outside. No flames and no switches. Call the fire service or your supplier from outside.

charcoal_indoors:
  questions:
    - Le charbon dans la maison
    - Can I use charcoal indoors?
    - Is charcoal dangerous?
    - Charbon à l’intérieur
    - Rentrer le brasero dans la cuisine
    - Le kanoun dans la chambre
    - Jiko inside the house
    - Carbon monoxide
    - Monoxyde de carbone
  fr: "Jamais dans une pièce fermée : il dégage du monoxyde de carbone, inodore et mortel. En cas de mal de tête ou de vertige, sortez et appelez les secours."
  en: "Never in a closed room: it gives off carbon monoxide, which is odourless and deadly. If anyone has a headache or feels dizzy, go outside and call emergency services."

wash_produce:
  questions:
    - Comment laver les légumes ?
    - Wash leafy greens
    - Laver la salade
    - Wash fruit
    - Sand in my greens
    - Wash herbs
    - Wash lettuce
    - Wash tomatoes
    - Laver les mangues
  fr: Lavez-les dans plusieurs bains d’eau potable, en les sortant par le dessus pour laisser le sable, puis rincez. Pas de savon. Si l’eau est douteuse, épluchez ou cuisez.
  en: Wash them in several changes of drinking water, lifting them out to leave the sand behind, then rinse. No soap. If the water is doubtful, peel or cook them.

cross_contamination:
  questions:
    - La même planche pour la viande et les légumes
    - Same board for meat and vegetables
    - Cross contamination
    - Contamination croisée
    - Same board for raw meat
    - Même planche pour la viande crue
    - Board used for raw meat, is that bad?
    - Wood or plastic for raw chicken?
    - Raw chicken juice dripped on food
    - Le jus de viande crue a coulé
    - Same knife for raw chicken
  fr: Séparez le cru du prêt-à-manger. Après la viande ou le poisson crus, lavez planche, couteau et mains à l’eau chaude et au savon.
  en: Keep raw food apart from what is ready to eat. After raw meat or fish, wash the board, the knife and your hands with hot water and soap.

wash_hands:
  questions:
    - Se laver les mains
    - Kitchen hygiene
    - Règles d’hygiène
  fr: Lavez-vous les mains au savon 20 secondes avant de cuisiner et de manger, et après le cru ou les toilettes. Changez souvent de torchon.
  en: Wash your hands with soap for 20 seconds before cooking and eating, and after raw food or the toilet. Change kitchen cloths often.

safe_water:
  questions:
    - Rendre l’eau potable
    - Is the water safe?
    - Eau du puits
    - Purify water
    - Borehole water without boiling
    - Eau du forage
    - Is tap water safe?
    - Eau du robinet potable
    - How long to boil drinking water?
    - Is ice safe?
  fr: Filtrez-la si elle est trouble, faites-la bouillir à gros bouillons 1 min, ou 3 min en altitude, et gardez-la couverte. Bouillir n’enlève pas les produits chimiques.
  en: Filter it if cloudy, bring it to a rolling boil for 1 min, or 3 min at altitude, and keep it covered. Boiling does not remove chemicals.

raw_milk:
  questions:
    - Boire du lait cru
    - Should I boil fresh milk?
    - Faire bouillir le lait
    - Milk straight from the cow
    - Lait de la ferme
  fr: Le lait cru peut transmettre la brucellose et d’autres infections. Portez-le à ébullition avant de le boire ou de le faire cailler, puis gardez-le au froid.
  en: Raw milk can carry brucellosis and other infections. Bring it to the boil before drinking or souring it, then keep it cold.

swollen_tin:
  questions:
    - Boîte de conserve bombée
    - Bulging tin
    - Dented tin
    - Boîte gonflée
    - Boîte rouillée
    - Swollen tin
    - Boîte cabossée
    - It is only dented
    - Rusty tin
    - Are dented cans ok?
  fr: "Jetez sans goûter toute boîte bombée, qui fuit, très rouillée ou enfoncée sur une soudure : il y a un risque de botulisme."
  en: "Throw away, without tasting, any tin that bulges, leaks, is badly rusted or is dented on a seam: there is a risk of botulism."

expiry_dates:
  questions:
    - Peut-on manger un produit périmé ?
    - Date de péremption
    - Expiry date
    - Sell by date
    - Différence entre DLC et DDM
    - C’est quoi la DLC ?
    - Past the date
    - Best before date
    - Use by date
  fr: Après une date limite de consommation, sur un produit frais, jetez. Une date « de préférence avant », sur un produit sec ou en conserve intact, ne concerne que la qualité.
  en: After a use-by date, on fresh food, throw it away. A best-before date, on intact dry or tinned goods, is only about quality.

reuse_marinade:
  questions:
    - Réutiliser la marinade
    - Is the marinade safe?
    - Servir la marinade en sauce
  fr: Une marinade qui a touché du cru doit bouillir franchement, 5 min, avant d’être servie. Ne la gardez pas pour une autre fois.
  en: A marinade that has touched raw food must boil hard for 5 min before it is served. Don’t save it for another time.

potash_safety:
  questions:
    - La potasse est-elle dangereuse ?
    - Is kaun safe to eat?
  fr: "Sa composition varie et elle est très riche en sodium : tenez-vous à une pincée, rarement. Une pincée de bicarbonate alimentaire est un choix plus sûr."
  en: "Its make-up varies and it is very high in sodium: keep to a pinch, and rarely. A pinch of food-grade bicarbonate is a safer choice."

cube_safety:
  questions:
    - Le cube est-il dangereux ?
    - Is maggi bad?
    - Le cube est mauvais pour la santé ?
  fr: "Son principal défaut est le sel : il en contient environ la moitié de son poids. Le glutamate est jugé sûr aux doses habituelles. Mettez-en peu et salez moins."
  en: Its main drawback is salt, about half its weight. Glutamate is considered safe in usual amounts. Use little and add less salt.

plastic_cooking:
  questions:
    - Cuire dans un sachet plastique
    - Is cooking in nylon safe?
    - Moi moi in nylon
    - Plastic in the microwave
    - Plastique au micro-ondes
    - Cuire dans le plastique, c’est mauvais ?
    - Réchauffer dans une boîte en plastique
    - Hot food in a plastic bag
  fr: Les sachets ordinaires ne sont pas faits pour la chaleur et peuvent contaminer le plat. Prenez des feuilles, des ramequins ou un récipient prévu pour la cuisson.
  en: Ordinary plastic bags are not made for heat and can leach into food. Use leaves, ramekins or a container made for cooking.

tablets_in_meat:
  questions:
    - Paracétamol pour attendrir la viande
    - Cooking with paracetamol
  fr: "Jamais : un médicament n’a rien à faire dans la marmite et peut abîmer le foie et les reins. Prenez une cocotte-minute, ou laissez mijoter plus longtemps."
  en: "Never: medicine has no place in the pot and can damage the liver and kidneys. Use a pressure cooker, or simmer for longer."

wild_mushrooms:
  questions:
    - Champignons sauvages
    - Are these mushrooms edible?
    - Wild mushrooms
    - Champignons ramassés en forêt
    - I picked mushrooms in the bush
  fr: Je ne peux pas les identifier, et aucun truc de cuisine ne révèle un champignon toxique. Ne mangez que ceux qu’un spécialiste a reconnus.
  en: I can’t identify them, and no kitchen test reveals a poisonous mushroom. Eat only those that a specialist has identified.

shellfish_safety:
  questions:
    - Des moules restées fermées
    - Mussels did not open
    - Are mussels safe?
    - Des clovisses qui restent fermées
    - Clams did not open
    - Are raw oysters safe?
  fr: Brossez-les et jetez celles qui sont cassées ou ne se referment pas quand on les tape. Après cuisson, jetez celles qui restent fermées.
  en: Scrub them and discard any that are broken or don’t close when tapped. After cooking, discard any that stay shut.

bushmeat:
  questions:
    - La viande de brousse est-elle dangereuse ?
    - Is bush meat safe?
    - Précautions avec la viande de brousse
  fr: Elle peut transmettre des maladies graves, surtout à la découpe. Évitez singes, chauves-souris et tout animal trouvé mort ; préférez l’élevage, bien cuit.
  en: It can carry serious diseases, above all during butchering. Avoid monkeys, bats and any animal found dead; choose farmed animals, well cooked.
